/** To deny one, run `localStorage.setItem('dandle.dev.permission.camera', 'denied')`. */
export const getPermissionStatus = (name) =>
  localStorage.getItem(`dandle.dev.permission.${name}`) ?? 'granted';

export const isPermissionGranted = (name) => getPermissionStatus(name) === 'granted';
