import { parse as parseExif } from 'exifr/dist/lite.esm.js';

import { isPermissionGranted } from './permissions';
import { loadVideoElement } from './videoElement';

const chooseFiles = ({ kinds, multiple }) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = kinds.map((kind) => `${kind}/*`).join(',');
    input.multiple = multiple;
    input.hidden = true;
    const handleClose = () => {
      resolve([...input.files]);
      input.remove();
    };
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    document.body.append(input);
    input.click();
  });

// The phone's picker also reports null for metadata that it cannot read.
const readExifDate = (file) =>
  parseExif(file, { reviveValues: false }).then(
    (tags) => tags?.DateTimeOriginal ?? null,
    () => null,
  );

const readDurationMs = (uri) =>
  loadVideoElement(uri).then(
    (video) => video.duration * 1000,
    () => null,
  );

const createPickedAsset = async (file) => {
  const uri = URL.createObjectURL(file);
  const details = file.type.startsWith('video/')
    ? { kind: 'video', durationMs: await readDurationMs(uri), exifDate: null }
    : { kind: 'image', durationMs: null, exifDate: await readExifDate(file) };
  return { uri, ...details, fingerprint: [file.name, file.size, details.exifDate].join(':') };
};

const pickFromLibrary = async ({ kinds, selectionLimit }) => {
  const chosenFiles = await chooseFiles({ kinds, multiple: selectionLimit > 1 });
  return Promise.all(chosenFiles.map(createPickedAsset));
};

export const mediaPicker = {
  requestLibraryPermission: async () => isPermissionGranted('library'),
  requestCameraPermission: async () => isPermissionGranted('camera'),
  pickFromLibrary,
  captureWithCamera: ({ kind }) => pickFromLibrary({ kinds: [kind], selectionLimit: 1 }),
  getPendingAssets: async () => [],
};
