/** To deny one, run `localStorage.setItem('dandle.dev.permission.camera', 'denied')`. */
export const isPermissionGranted = (name) =>
  localStorage.getItem(`dandle.dev.permission.${name}`) !== 'denied';
