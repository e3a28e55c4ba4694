import InboxButton from '../../../src/components/inbox/InboxButton';
import { apiMock } from '../../support/apiMock';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

test('the bell announces the unread count and opens the inbox', async () => {
  apiMock.onGet('/notifications/unread-count').reply(200, { unread_count: 3 });
  const { onNavigate } = await renderScreen(InboxButton);

  await pressButton('Notifications, 3 unread');

  expect(onNavigate).toHaveBeenCalledWith('Inbox', undefined);
});
