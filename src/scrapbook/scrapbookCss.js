import { FONTS, lightTheme } from '../constants/theme';
import { BODY_HEIGHT, BODY_WIDTH, NOTE_PADDING } from './pageLayout';

const { colors, gradient } = lightTheme;

// An A4 sheet is 793 x 1122 CSS pixels. A page is a little shorter, so that rounding in a print
// engine adds no blank sheet, and it has a white border, because home printers leave one.
// There is no blurred shadow: some PDF viewers draw it as a solid box.
export const SCRAPBOOK_CSS = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; font-weight: normal; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { width: 793px; color: ${colors.text}; font-family: ${FONTS.regular}, sans-serif; text-align: center; }
h1, h2 { font-family: ${FONTS.title}, serif; overflow-wrap: anywhere; }

.page { padding: 40px 40px 0; page-break-inside: avoid; }
.page + .page { page-break-before: always; }
.paper {
  display: flex; flex-direction: column; align-items: center; justify-content: space-between;
  height: 1042px; padding: 48px 0 24px;
  border: 1px solid ${colors.paperEdge}; border-radius: 28px; background: ${colors.paper};
}
.paper > * { width: ${BODY_WIDTH}px; }

.caption {
  color: ${colors.accent}; font: 14px/20px ${FONTS.bold}, sans-serif;
  letter-spacing: 3px; text-transform: uppercase;
}
h2 { margin-top: 10px; font-size: 34px; line-height: 42px; text-wrap: balance; }

.body { display: flex; flex-direction: column; justify-content: center; height: ${BODY_HEIGHT}px; }
.continued .body { justify-content: flex-start; padding-top: 12px; }
.text { font-family: ${FONTS.keepsake}, serif; white-space: pre-wrap; overflow-wrap: anywhere; }
.note {
  position: relative; display: flex; flex-direction: column; justify-content: center;
  min-height: 440px; padding: ${NOTE_PADDING}px; border-radius: 20px;
}
.quote { height: 76px; font: 120px/120px ${FONTS.title}, serif; }

figure {
  position: relative; align-self: center; margin: 22px 0 30px; padding: 14px 14px 42px;
  border: 1px solid ${colors.paperEdge}; background: ${colors.photoFrame};
  box-shadow: 3px 4px 0 ${colors.paperEdge}; transform: rotate(1.5deg);
}
.page:nth-child(odd) figure { transform: rotate(-1.5deg); }
figure::before, .note::before {
  content: ''; position: absolute; top: -17px; left: 50%; width: 130px; height: 34px;
  margin-left: -65px; background: ${colors.tape}; transform: rotate(-4deg);
}
img { display: block; }

footer { color: ${colors.textSecondary}; }
footer svg { display: block; width: 48px; height: 48px; margin: 4px auto 0; }
.date { height: 24px; font-size: 16px; line-height: 24px; }
.page-number { font-size: 12px; line-height: 16px; }

.cover .paper {
  justify-content: center; gap: 16px; padding: 0; border: 0;
  background: linear-gradient(160deg, ${gradient.join(', ')});
}
.cover .paper > figure { width: auto; border: 0; box-shadow: none; }
.cover .caption { color: ${colors.text}; font-size: 17px; }
.cover h1 { line-height: 1.15; }
.cover .text { font-size: 24px; }
.cover .paper > svg {
  width: 96px; height: 96px; margin: 20px 0; padding: 12px;
  overflow: visible; border-radius: 50%; background: ${colors.paper};
}
.cover .paper > svg:first-child { width: 280px; height: 280px; padding: 36px; }
`;
