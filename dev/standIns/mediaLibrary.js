import { isPermissionGranted } from './permissions';

export const mediaLibrary = {
  requestSavePermission: async () => isPermissionGranted('save'),

  saveFile: async (uri) => {
    const link = document.createElement('a');
    link.href = uri;
    link.download = 'dandle';
    link.click();
  },
};
