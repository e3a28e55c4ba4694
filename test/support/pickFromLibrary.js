import { pressButton } from './interactions';

/** Presses "Choose from library", and makes the picker return `assets`. */
export const pickFromLibrary = async (device, assets) => {
  device.mediaPicker.pickFromLibrary.mockResolvedValueOnce(assets);
  await pressButton('Choose from library');
};
