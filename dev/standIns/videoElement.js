/** Resolves with a detached video element once its first frame can be drawn. */
export const loadVideoElement = (uri) =>
  new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.muted = true;
    // Chromium decodes no frame of a detached element until it seeks.
    video.onloadeddata = () => {
      video.currentTime = 0.001;
    };
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`The browser cannot decode uri=${uri}`));
    video.src = uri;
  });
