import { act, screen } from '@testing-library/react-native';

import { applyChildChange } from '../../../src/hooks/useChildren';
import EditChildScreen from '../../../src/screens/children/EditChildScreen';
import { apiMock, getRequestBodies } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import { chooseDate, fillField, pressButton, pressControl } from '../../support/interactions';
import { getCurrentRouteName, renderScreen, waitUntilClosed } from '../../support/renderScreen';

const renderEditChild = (childOverrides, params) => {
  apiMock.onPatch('/children/child-1').reply(200, buildChild());
  return renderScreen(EditChildScreen, {
    params: { childId: 'child-1', ...params },
    children: [buildChild(childOverrides)],
  });
};

const saveAndGetChanges = async () => {
  await pressButton('Save');
  await waitUntilClosed();
  return getRequestBodies('patch', '/children/child-1')[0];
};

test('recording the birth keeps the due date', async () => {
  await renderEditChild({ birth_date: null, due_date: '2024-04-20' });

  await pressControl('radio', 'Born');
  await chooseDate('Date of birth', '2024-03-14');

  expect(await saveAndGetChanges()).toMatchObject({
    birth_date: '2024-03-14',
    due_date: '2024-04-20',
  });
});

test('the isBorn param preselects Born for an expected baby', async () => {
  await renderEditChild({ birth_date: null, due_date: '2024-04-20' }, { isBorn: true });

  expect(screen.getByRole('radio', { name: 'Born' })).toBeChecked();
});

test('choosing Expecting for a born child warns that the birth date is removed', async () => {
  await renderEditChild({ birth_date: '2024-03-14' });

  await pressControl('radio', 'Expecting');

  expect(screen.getByText(/remove Mia’s date of birth, 14 March 2024/)).toBeOnTheScreen();
});

test('saving keeps a co-parent’s edit of another field', async () => {
  await renderEditChild();
  await fillField('Name or nickname', 'Amelia');

  await act(async () => applyChildChange(buildChild({ birth_date: '2024-03-15' })));
  await screen.findByText('15 March 2024');

  expect(await saveAndGetChanges()).toMatchObject({ name: 'Amelia', birth_date: '2024-03-15' });
});

test('Back leaves at once when nothing has changed', async () => {
  await renderEditChild();

  await pressButton('Back');

  expect(getCurrentRouteName()).toBe('Previous');
});

test.each([
  ['Keep editing', 'Current'],
  ['Discard', 'Previous'],
])('Back with unsaved changes, then %j, ends on the %s screen', async (buttonName, routeName) => {
  await renderEditChild();
  await fillField('Name or nickname', 'Amelia');
  await pressButton('Back');

  await pressButton(buttonName);

  expect(getCurrentRouteName()).toBe(routeName);
});

test('the photo can be removed', async () => {
  apiMock.onDelete('/children/child-1/photo').reply(204);
  await renderEditChild({ photo: { id: 'photo-1', url: '/full', thumbnail_url: '/small' } });
  apiMock.onGet('/children').reply(200, { items: [buildChild()] });
  await pressButton('Change photo');

  await pressButton(/Remove/);

  expect(await screen.findByRole('button', { name: 'Add a photo' })).toBeOnTheScreen();
});
