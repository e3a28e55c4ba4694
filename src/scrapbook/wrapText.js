// The widest glyph of each class in Fraunces Italic, rounded up. The first matching class applies.
const CHARACTER_WIDTHS_EM = [
  [/[ '‘’]/, 0.21],
  [/[fijl.,:;!]/, 0.32],
  [/[stIJ"“”()-]/, 0.44],
  [/[cervz?]/, 0.5],
  [/[mw]/, 0.85],
  [/[MW]/, 0.96],
  [/[a-zà-åç-ÿ]/, 0.6],
  [/[A-Z0-9]/, 0.79],
  // Other scripts and emoji come from a system font.
  [/[\u0370-\u06ff\u3000-\ud7af]/, 1.05],
];
const DEFAULT_WIDTH_EM = 1.4;

const estimateCharacterWidth = (character) =>
  CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH_EM;

const estimateWidth = (text) =>
  [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);

/**
 * Splits `text` into lines no wider than `maxWidthEm`. Joining the lines gives `text` again.
 * Widths are overestimated, so a browser needs no more lines than this for the same text.
 */
export const wrapText = (text, maxWidthEm) => {
  const words = text.match(/\n|[^ \n]+ ?| /g) ?? [];
  const segments = words.flatMap((word) => (estimateWidth(word) > maxWidthEm ? [...word] : word));
  const lines = [];
  for (const segment of segments) {
    const line = lines.at(-1);
    const isLineOpen = line !== undefined && !line.endsWith('\n');
    if (isLineOpen && (segment === '\n' || estimateWidth(line + segment) <= maxWidthEm)) {
      lines[lines.length - 1] = line + segment;
    } else {
      lines.push(segment);
    }
  }
  return lines;
};
