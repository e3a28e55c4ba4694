import { waitFor } from '@testing-library/react-native';

import { useUserSync } from '../../src/hooks/useUser';
import { useSessionStore } from '../../src/stores/sessionStore';
import { apiMock, getRequestBodies } from '../support/apiMock';
import { buildUser } from '../support/builders/accounts';
import { renderAppHook } from '../support/renderScreen';

test('sends the time zone of the phone when the server has another', async () => {
  apiMock.onGet('/me').reply(200, buildUser({ time_zone: 'UTC' }));
  apiMock.onPatch('/me').reply(200, buildUser());

  await renderAppHook(useUserSync);

  await waitFor(() =>
    expect(getRequestBodies('patch', '/me')).toEqual([{ time_zone: 'Europe/London' }]),
  );
});

test('stores a profile change that was made on another phone', async () => {
  apiMock.onGet('/me').reply(200, buildUser({ display_name: 'Mama' }));

  await renderAppHook(useUserSync);

  await waitFor(() => expect(useSessionStore.getState().user.display_name).toBe('Mama'));
});
