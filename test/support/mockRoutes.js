import { apiMock } from './apiMock';
import { buildPendingDose } from './builders/health';
import { RECORD_QUESTIONS } from './builders/recordBook';

export const RECORD_ANSWERS_PATH = '/children/child-1/record-answers';

export const mockRecordBook = (answers = []) => {
  apiMock.onGet('/record-questions').reply(200, { items: RECORD_QUESTIONS });
  apiMock.onGet(RECORD_ANSWERS_PATH).reply(200, { items: answers });
};

export const mockNotifications = (items) =>
  apiMock.onGet('/notifications').reply(200, { items, next_cursor: null });

export const mockMemberships = (items) =>
  apiMock.onGet('/children/child-1/memberships').reply(200, { items });

/** Makes the API return one pending dose for each item of `overrides`, due in the future. */
export const mockPendingDoses = (overrides) =>
  apiMock.onGet('/me/pending-vaccine-doses').reply(200, {
    items: overrides.map((fields) => buildPendingDose({ due_on: '2099-03-29', ...fields })),
  });
