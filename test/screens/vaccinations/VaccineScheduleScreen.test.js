import { screen, waitFor } from '@testing-library/react-native';

import VaccineScheduleScreen from '../../../src/screens/vaccinations/VaccineScheduleScreen';
import { apiMock, getRequestBodies } from '../../support/apiMock';
import { createFakeDevice } from '../../support/fakes';
import { createNotificationFakes } from '../../support/fakes/notifications';
import { pressButton, pressControl } from '../../support/interactions';
import { renderScreen, waitUntilClosed } from '../../support/renderScreen';

const APPLY_PATH = '/children/child-1/vaccine-doses/from-schedule';
const ADDED_DOSE = { name: 'MenB, dose 1', due_on: '2024-05-09', note: null, is_added: true };
const PAST_DOSE = { name: 'MenB, dose 2', due_on: '2024-06-06', note: null, is_added: false };
const FUTURE_DOSE = { name: 'MenB, dose 3', due_on: '2099-03-14', note: null, is_added: false };

const renderSchedule = ({ doses = [ADDED_DOSE, PAST_DOSE, FUTURE_DOSE], device } = {}) => {
  const schedule = {
    id: 'uk',
    title: 'United Kingdom',
    description: 'For children born on or after 1 January 2025.',
    source: 'GOV.UK',
    source_date: '10 December 2025',
    doses,
  };
  apiMock.onGet('/children/child-1/vaccine-schedules').reply(200, { items: [schedule] });
  apiMock.onPost(APPLY_PATH).reply(200, { items: [] });
  return renderScreen(VaccineScheduleScreen, { params: { childId: 'child-1' }, device });
};

const addDoses = async () => {
  await pressButton('Add 2 doses');
  await waitUntilClosed();
};

test('the schedule of the phone’s region shows its source and date', async () => {
  await renderSchedule();

  expect(await screen.findByText(/Source: GOV.UK \(10 December 2025\)/)).toBeOnTheScreen();
});

test('only a new past dose can be ticked', async () => {
  await renderSchedule();

  expect(await screen.findByRole('checkbox')).toHaveAccessibleName('MenB, dose 2 was given');
});

test('ticked doses are sent as given', async () => {
  await renderSchedule();
  await pressControl('checkbox', 'MenB, dose 2 was given');

  await addDoses();

  expect(getRequestBodies('post', APPLY_PATH)).toEqual([
    { schedule_id: 'uk', given_dose_names: ['MenB, dose 2'] },
  ]);
});

test('adding doses asks for the notification permission', async () => {
  const device = createFakeDevice(createNotificationFakes({ permissionStatus: 'undetermined' }));
  await renderSchedule({ device });

  await addDoses();

  await waitFor(async () =>
    expect(await device.notifications.getPermissionStatus()).toBe('granted'),
  );
});

test('a schedule without new doses cannot be added', async () => {
  await renderSchedule({ doses: [ADDED_DOSE] });

  expect(await screen.findByRole('button', { name: 'All doses added' })).toBeDisabled();
});
