import escapeHtml from 'escape-html';

import { buildLogoSvg } from '../constants/logo';
import { getSectionStyle } from '../constants/recordSections';
import { lightTheme } from '../constants/theme';
import { buildPageText, isLongText } from '../utils/recordBook';
import { fitPhoto, layOutEntry } from './pageLayout';
import { SCRAPBOOK_CSS } from './scrapbookCss';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";
const MAX_COVER_PHOTO_SIZE = 470;
const LOGO_SVG = buildLogoSvg(lightTheme.art);

const renderFontFace = ({ family, base64 }) =>
  `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); }`;

const renderPhoto = ({ dataUri, width, height }) =>
  `<figure><img alt="" width="${width}" height="${height}" src="${dataUri}"></figure>`;

const renderText = (text, { fontSize, lineHeight }, alignment) =>
  `<p class="text" dir="auto" style="font-size: ${fontSize}px; line-height: ${lineHeight}px;` +
  ` text-align: ${alignment}">${escapeHtml(text)}</p>`;

const renderNote = (textHtml, { foreground, background }) =>
  `<div class="note" style="background: ${background}">` +
  `<p class="quote" style="color: ${foreground}">“</p>${textHtml}</div>`;

const renderCover = ({ caption, name, isNameLong, dateLine }, photo) => `
<section class="page cover"><div class="paper">
  ${photo ? renderPhoto(fitPhoto(photo, MAX_COVER_PHOTO_SIZE, MAX_COVER_PHOTO_SIZE)) : LOGO_SVG}
  <p class="caption">${caption}</p>
  <h1 style="font-size: ${isNameLong ? 46 : 84}px">${escapeHtml(name)}</h1>
  <p class="text">${dateLine}</p>
  ${photo ? LOGO_SVG : ''}
</div></section>`;

const renderPage = ({ entry, text, textStyle, photo, dateLine, isContinued }, pageIndex) => {
  const { section, prompt, answer } = entry;
  const tone = lightTheme.tones[getSectionStyle(section).tone];
  const textHtml = renderText(text, textStyle, isLongText(answer.text) ? 'start' : 'center');

  return `
<section class="page${isContinued ? ' continued' : ''}"><div class="paper">
  <header>
    <p class="caption" style="color: ${tone.foreground}">
      ${escapeHtml(section)}${isContinued ? ' · continued' : ''}
    </p>
    <h2>${escapeHtml(prompt)}</h2>
  </header>
  <div class="body">
    ${photo ? renderPhoto(photo) : ''}
    ${textStyle.isNote ? renderNote(textHtml, tone) : textHtml}
  </div>
  <footer>
    <p class="date">${dateLine}</p>
    ${LOGO_SVG}
    <p class="page-number">${pageIndex + 1}</p>
  </footer>
</div></section>`;
};

const buildPages = (entry, photosById) => {
  const { text, dateLine } = buildPageText(entry.answer);
  const pages = layOutEntry({ text, photo: photosById.get(entry.answer.photo?.id) });
  return pages.map((page, index) => ({
    ...page,
    entry,
    dateLine: index === pages.length - 1 ? dateLine : '',
    isContinued: index > 0,
  }));
};

/**
 * Returns a self-contained A4 document: a cover, then the pages of each answered entry.
 *
 * @param {Map<string, { dataUri: string, width: number, height: number }>} book.photosById
 * @param {{ family: string, base64: string }[]} book.fonts
 */
export const buildScrapbookHtml = ({ title, cover, entries, photosById, fonts }) => {
  const pages = entries.flatMap((entry) => buildPages(entry, photosById));

  return `<!DOCTYPE html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
  <title>${escapeHtml(title)}</title>
  <style>${fonts.map(renderFontFace).join('\n')}${SCRAPBOOK_CSS}</style>
</head>
<body>${renderCover(cover, photosById.get(cover.photo?.id))}${pages.map(renderPage).join('')}</body>
</html>`;
};
