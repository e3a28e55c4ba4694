const LINK_ROUTES = [
  { pattern: /^dandle:\/\/invite\/([\w-]+)/i, name: 'AcceptInvite', paramName: 'code' },
  { pattern: /^dandle:\/\/memories\/([\w-]+)/i, name: 'MemoryDetail', paramName: 'memoryId' },
];

/**
 * A screen to open. `childId` is the child to select first.
 *
 * @typedef {{name: string, params?: object, childId?: string}} Destination
 */

/** @returns {Destination | null} Null when `url` is not one of the app's links. */
export const getLinkDestination = (url) => {
  const route = LINK_ROUTES.find(({ pattern }) => pattern.test(url));
  return route
    ? { name: route.name, params: { [route.paramName]: route.pattern.exec(url)[1] } }
    : null;
};

/** @returns {Destination} */
export const getNotificationDestination = ({ type, childId, memoryId }) =>
  type === 'vaccine_reminder'
    ? { name: 'Vaccinations', childId }
    : { name: 'MemoryDetail', params: { memoryId }, childId };
