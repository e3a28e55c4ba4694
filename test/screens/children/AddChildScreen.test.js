import { screen, waitFor } from '@testing-library/react-native';

import AddChildScreen from '../../../src/screens/children/AddChildScreen';
import { useSelectedChildStore } from '../../../src/stores/selectedChildStore';
import { apiMock, getRequestBodies } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import { chooseDate, fillField, pressButton, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const FirstChildScreen = (props) => <AddChildScreen {...props} isFirstChild />;

const completeNameStep = async () => {
  await fillField('Name or nickname', 'Bean');
  await pressButton('Continue');
};

const completeStepsUntilPhoto = async () => {
  await completeNameStep();
  await pressControl('radio', 'Expecting');
  await chooseDate('Due date', '2025-06-01');
  await pressButton('Continue');
  await pressButton('Continue');
};

beforeEach(() => {
  apiMock.onPost('/children').reply(201, buildChild({ id: 'child-2', name: 'Bean' }));
});

test('an expected baby is created with a due date and becomes the selected child', async () => {
  await renderScreen(AddChildScreen);
  await completeStepsUntilPhoto();

  await pressButton('Start the album');

  await waitFor(() => expect(useSelectedChildStore.getState().childId).toBe('child-2'));
  expect(getRequestBodies('post', '/children')).toMatchObject([
    { name: 'Bean', birth_date: null, due_date: '2025-06-01', sex: 'unspecified' },
  ]);
});

test('a name of only spaces does not pass the first step', async () => {
  await renderScreen(AddChildScreen);
  await fillField('Name or nickname', '   ');

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name or a nickname.');
});

test('a born child needs a birth date', async () => {
  await renderScreen(AddChildScreen);
  await completeNameStep();

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose the date of birth.');
});

test('Back returns to the previous step with its value', async () => {
  await renderScreen(AddChildScreen);
  await completeNameStep();

  await pressButton('Back');

  expect(screen.getByLabelText('Name or nickname')).toHaveDisplayValue('Bean');
});

test('a failed save shows the cause', async () => {
  apiMock.onPost('/children').networkError();
  await renderScreen(AddChildScreen);
  await completeStepsUntilPhoto();

  await pressButton('Start the album');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach Dandle/);
});

test('a retry after a lost response repeats the id of the child', async () => {
  apiMock.onPost('/children').timeout();
  await renderScreen(AddChildScreen);
  await completeStepsUntilPhoto();
  await pressButton('Start the album');
  await screen.findByRole('alert');

  await pressButton('Start the album');

  const [firstBody, secondBody] = getRequestBodies('post', '/children');
  expect(secondBody.id).toMatch(firstBody.id);
});

test('a failed photo upload is retried without a second child', async () => {
  const { device } = await renderScreen(AddChildScreen);
  device.uploader.sendFile.mockResolvedValue({ status: 503, body: '{}' });
  await completeStepsUntilPhoto();
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Change photo' });
  await pressButton('Start the album');

  await pressButton('Retry');

  await waitFor(() => expect(device.uploader.sendFile).toHaveBeenCalledTimes(2));
  expect(getRequestBodies('post', '/children')).toHaveLength(1);
});

test.each([
  ['I have an invite code', 'AcceptInvite'],
  ['Settings', 'Settings'],
])('with no child yet, %j opens %s', async (buttonName, routeName) => {
  const { onNavigate } = await renderScreen(FirstChildScreen, { children: [] });

  await pressButton(buttonName);

  expect(onNavigate).toHaveBeenCalledWith(routeName, undefined);
});
