export const MAX_ITEMS_PER_MEMORY = 20;
export const MAX_ITEMS_PER_IMPORT = 200;
export const MAX_STORY_LENGTH = 5000;

export const IMAGE_COMPRESSION = { maxEdgePx: 2048, quality: 0.8 };

/** The long edge of 720p. */
export const MAX_VIDEO_EDGE_PX = 1280;
export const MAX_VIDEO_DURATION_S = 180;
export const MAX_VIDEO_BYTES = 200 * 1024 * 1024;
