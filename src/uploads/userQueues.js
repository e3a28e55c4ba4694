import { createUploadQueue } from './uploadQueue';

// A queue outlives sign-out: a second instance over the same storage would delete, as orphans,
// the files that the first is still storing.
const queuesByDevice = new WeakMap();

export const getUploadQueue = (device, userId) => {
  if (!queuesByDevice.has(device)) {
    queuesByDevice.set(device, new Map());
  }
  const queuesByUserId = queuesByDevice.get(device);
  if (!queuesByUserId.has(userId)) {
    queuesByUserId.set(userId, createUploadQueue(device, userId));
  }
  return queuesByUserId.get(userId);
};

/** Deletes the drafts, queue entries and files of `userId` from this phone. */
export const eraseUploads = (device, userId) => getUploadQueue(device, userId).erase();
