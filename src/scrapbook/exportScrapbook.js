import { FONT_ASSETS } from '../constants/fonts';
import { FONTS } from '../constants/theme';
import { buildCover, formatScrapbookTitle } from '../utils/recordBook';
import { inlinePhoto } from './inlinePhoto';
import { A4_PAGE } from './pageLayout';
import { buildScrapbookHtml } from './scrapbookHtml';

// With the fonts and text, the document stays under 20 MB, which a phone's WebView can load.
const MAX_TOTAL_PHOTO_BYTES = 17_000_000;
const EMBEDDED_FONT_FAMILIES = [FONTS.title, FONTS.keepsake, FONTS.regular, FONTS.bold];

// File systems reserve most of these characters, and Android's URI parser throws on the others.
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%[\]^\s]+/g;

const loadFonts = ({ files, printer }) =>
  Promise.all(
    EMBEDDED_FONT_FAMILIES.map(async (family) => ({
      family,
      base64: await files.readBase64(await printer.getFontUri(FONT_ASSETS[family])),
    })),
  );

// One photo at a time, because each is decoded at full size.
const inlinePhotos = async (device, photos, { onProgress, signal }) => {
  const photoCount = photos.length;
  const photosById = new Map();
  for (const [index, photo] of photos.entries()) {
    if (signal.aborted) {
      break;
    }
    onProgress({ preparedCount: index, photoCount });
    photosById.set(photo.id, await inlinePhoto(device, photo, MAX_TOTAL_PHOTO_BYTES / photoCount));
  }
  return photosById;
};

/** Prints the answered `entries` to a PDF and opens the share sheet, unless `signal` is aborted. */
export const exportScrapbook = async (device, { child, entries, onProgress, signal }) => {
  const title = formatScrapbookTitle(child);
  const cover = buildCover(child, entries);
  const photos = [cover.photo, ...entries.map(({ answer }) => answer.photo)].filter(Boolean);

  const fonts = await loadFonts(device);
  const photosById = await inlinePhotos(device, photos, { onProgress, signal });
  if (signal.aborted) {
    return;
  }
  onProgress({ preparedCount: photos.length, photoCount: photos.length });

  const html = buildScrapbookHtml({ title, cover, entries, photosById, fonts });
  const printedUri = await device.printer.printToFile(html, A4_PAGE);
  if (signal.aborted) {
    await device.files.deleteFile(printedUri);
    return;
  }

  const fileName = `${title.replace(RESERVED_FILE_NAME_CHARACTERS, ' ')}.pdf`;
  const uri = await device.files.renameCachedFile(printedUri, fileName);
  await device.sharing.shareFile(uri, { title, mimeType: 'application/pdf', uti: 'com.adobe.pdf' });
};
