import { wrapText } from './wrapText';

export const A4_PAGE = { widthPt: 595, heightPt: 842 };

// All lengths are CSS pixels. The body is the area between a page's heading and its footer.
export const BODY_WIDTH = 600;
export const BODY_HEIGHT = 716;
export const NOTE_PADDING = 48;

/** The height that a photo's frame, tape and margin add to the image. */
const PHOTO_FRAME_HEIGHT = 110;
const MAX_PHOTO_WIDTH = 540;
const MIN_PHOTO_HEIGHT = 300;

// From the largest to the smallest. A short text alone on a page is set on a tinted note.
const TEXT_STYLES = [
  { fontSize: 56, lineHeight: 76, maxLineCount: 1, isNote: true },
  { fontSize: 36, lineHeight: 52, maxLineCount: 4, isNote: true },
  { fontSize: 28, lineHeight: 43, maxLineCount: 10, isNote: true },
  { fontSize: 22, lineHeight: 33 },
  { fontSize: 18, lineHeight: 27 },
  { fontSize: 15, lineHeight: 22 },
];
const MULTI_PAGE_TEXT_STYLE = { fontSize: 18, lineHeight: 27 };

export const fitPhoto = (photo, maxWidth, maxHeight) => {
  const scale = Math.min(maxWidth / photo.width, maxHeight / photo.height);
  return {
    ...photo,
    width: Math.round(photo.width * scale),
    height: Math.round(photo.height * scale),
  };
};

const paginateEntry = ({ text, photo }, textStyle) => {
  const textWidth = textStyle.isNote ? BODY_WIDTH - 2 * NOTE_PADDING : BODY_WIDTH;
  const lines = wrapText(text, textWidth / textStyle.fontSize);
  const pages = [];
  do {
    const pagePhoto = pages.length === 0 ? photo : null;
    const reservedHeight = pagePhoto ? MIN_PHOTO_HEIGHT + PHOTO_FRAME_HEIGHT : 0;
    const lineCapacity = Math.floor((BODY_HEIGHT - reservedHeight) / textStyle.lineHeight);
    const pageLines = lines.splice(0, lineCapacity);
    const freeHeight = BODY_HEIGHT - pageLines.length * textStyle.lineHeight;
    pages.push({
      text: pageLines.join('').trim(),
      lineCount: pageLines.length,
      textStyle,
      photo: pagePhoto && fitPhoto(pagePhoto, MAX_PHOTO_WIDTH, freeHeight - PHOTO_FRAME_HEIGHT),
    });
  } while (lines.length > 0);
  return pages;
};

/**
 * Lays out one answer as `[{ text, textStyle, photo }]`: one page in the largest text style that
 * fits, otherwise several. Pages are split here because the print engines of iOS and Android
 * differ in how they continue a framed box on the next sheet.
 */
export const layOutEntry = ({ text, photo }) => {
  const entry = { text: text.replace(/\n\s*\n/g, '\n\n'), photo };
  const textStyles = TEXT_STYLES.filter(({ isNote }) => !(isNote && photo));
  const singlePageStyle = textStyles.find((textStyle) => {
    const pages = paginateEntry(entry, textStyle);
    return pages.length === 1 && pages[0].lineCount <= (textStyle.maxLineCount ?? Infinity);
  });
  return paginateEntry(entry, singlePageStyle ?? MULTI_PAGE_TEXT_STYLE);
};
