import { apiMock } from './apiMock';
import { buildPendingDose } from './builders/health';

/** Makes the API return one pending dose for each item of `overrides`, due in the future. */
export const mockPendingDoses = (overrides) =>
  apiMock.onGet('/me/pending-vaccine-doses').reply(200, {
    items: overrides.map((fields) => buildPendingDose({ due_on: '2099-03-29', ...fields })),
  });
