import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import GrowthScreen from '../../../src/screens/growth/GrowthScreen';
import { apiMock, getRequestBodies } from '../../support/apiMock';
import { buildChild, buildUser } from '../../support/builders/accounts';
import { buildGrowthCurves, buildGrowthEntry } from '../../support/builders/health';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const ENTRIES_PATH = '/children/child-1/growth-entries';

const renderGrowth = ({ entries = [buildGrowthEntry()], curves, child, user } = {}) => {
  apiMock.onGet(ENTRIES_PATH).reply(200, { items: entries });
  apiMock.onGet('/children/child-1/growth-curves').reply(200, buildGrowthCurves(curves));
  return renderScreen(GrowthScreen, { children: [buildChild(child)], user: buildUser(user) });
};

const submitWeight = async (weight) => {
  await pressButton('Add a measurement');
  await fillField('Weight', weight);
  await pressButton('Save');
};

test('the history shows each entry with its percentiles', async () => {
  await renderGrowth();

  expect(await screen.findByRole('button', { name: /14 Mar/ })).toHaveTextContent(
    /9.3 kg · 75 cm.*62nd · 65th percentile/,
  );
});

test('the chart draws the percentile bands', async () => {
  await renderGrowth();

  fireEvent(await screen.findByTestId('growth-chart'), 'layout', {
    nativeEvent: { layout: { width: 326 } },
  });

  expect(await screen.findByTestId('percentile-bands')).toBeOnTheScreen();
});

test('choosing Height shows the height percentile', async () => {
  await renderGrowth();

  await pressControl('radio', 'Height');

  expect(screen.getByText('65th percentile')).toBeOnTheScreen();
});

test('a preterm birth shows the corrected age note', async () => {
  await renderGrowth({ curves: { correction_days: 56 } });

  expect(await screen.findByText(/Mia arrived 8 weeks early/)).toBeOnTheScreen();
});

test.each([
  [{ birth_date: null, due_date: '2099-01-01' }, 'Add the birth date'],
  [{ sex: 'unspecified' }, 'Edit details'],
])('a child with %p links to Edit Child', async (child, buttonName) => {
  const { onNavigate } = await renderGrowth({ child });

  await pressButton(buttonName);

  expect(onNavigate).toHaveBeenCalledWith('EditChild', { childId: 'child-1', isBorn: true });
});

test('a follower is told that growth is for parents', async () => {
  await renderGrowth({ child: { role: 'family' } });

  expect(screen.getByText('Just for parents')).toBeOnTheScreen();
});

test('a weight of 150 kg is blocked with the range message', async () => {
  await renderGrowth({ entries: [] });

  await submitWeight('150');

  expect(await screen.findByText('Weight must be between 0.5 and 120 kg.')).toBeOnTheScreen();
  expect(getRequestBodies('post', ENTRIES_PATH)).toEqual([]);
});

test('typing a height clears the error of an empty form', async () => {
  await renderGrowth({ entries: [] });
  await submitWeight('');
  await screen.findByText('Enter a weight, a height or both.');

  await fillField('Height', '69');

  await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
});

test('a failed save shows the cause and keeps the typed weight', async () => {
  apiMock.onPost(ENTRIES_PATH).networkError();
  await renderGrowth({ entries: [] });

  await submitWeight('8,2');

  expect(await screen.findByText(/We can’t reach Dandle/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('8,2');
});

test('a measurement from birth is saved with the birth date', async () => {
  apiMock.onPost(ENTRIES_PATH).reply(201, buildGrowthEntry());
  await renderGrowth({ entries: [] });
  await pressButton('Add a measurement');
  await fillField('Weight', '3.4');

  await pressButton('Use the birth date');
  await pressButton('Save');

  await waitFor(() =>
    expect(getRequestBodies('post', ENTRIES_PATH)).toMatchObject([{ measured_on: '2024-03-14' }]),
  );
});

test('editing the height in inches leaves the stored weight unrounded', async () => {
  apiMock.onPatch('/growth-entries/entry-1').reply(200, buildGrowthEntry());
  await renderGrowth({ user: { unit_system: 'imperial' } });
  await pressButton(/14 Mar/);

  await fireEventAsync.changeText(await screen.findByDisplayValue('29.53'), '30');
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByText('Edit measurement')).not.toBeOnTheScreen());
  expect(getRequestBodies('patch', '/growth-entries/entry-1')).toEqual([{ height_cm: 76.2 }]);
});

test('deleting the only entry shows the empty state', async () => {
  apiMock.onDelete('/growth-entries/entry-1').reply(204);
  await renderGrowth();
  await pressButton(/14 Mar/);
  apiMock.onGet(ENTRIES_PATH).reply(200, { items: [] });

  await pressButton('Delete measurement');
  await pressButton('Delete');

  expect(await screen.findByText('No measurements yet')).toBeOnTheScreen();
});
