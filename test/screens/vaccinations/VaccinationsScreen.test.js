import { screen, waitFor } from '@testing-library/react-native';

import VaccinationsScreen from '../../../src/screens/vaccinations/VaccinationsScreen';
import { apiMock, getRequestBodies } from '../../support/apiMock';
import { buildUser } from '../../support/builders/accounts';
import { buildVaccineDose } from '../../support/builders/health';
import { createFakeDevice } from '../../support/fakes';
import { createNotificationFakes } from '../../support/fakes/notifications';
import { chooseDate, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const DOSES_PATH = '/children/child-1/vaccine-doses';
const DOSE_PATH = '/vaccine-doses/dose-1';

const renderVaccinations = ({ doses = [buildVaccineDose()], permissionStatus, user } = {}) => {
  apiMock.onGet(DOSES_PATH).reply(200, { items: doses });
  apiMock.onPatch(DOSE_PATH).reply(200, doses[0]);
  const device = createFakeDevice(createNotificationFakes({ permissionStatus }));
  return renderScreen(VaccinationsScreen, { device, user: buildUser(user) });
};

const waitForChanges = (expectedChanges) =>
  waitFor(() => expect(getRequestBodies('patch', DOSE_PATH).at(-1)).toEqual(expectedChanges));

test.each([
  [{ status: 'upcoming' }, 'MMRV, dose 1. Upcoming. 29 March 2025'],
  [{ status: 'due' }, 'MMRV, dose 1. Due. 29 March 2025'],
  [{ status: 'overdue' }, 'MMRV, dose 1. Overdue. Was due 29 March 2025'],
  [{ status: 'given', given_on: '2025-03-17' }, 'MMRV, dose 1. Given. Given 17 March 2025'],
])('a dose with %p is listed as %p', async (fields, expectedName) => {
  await renderVaccinations({ doses: [buildVaccineDose(fields)] });

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('ages whose doses are all given are listed last', async () => {
  const givenDose = { id: 'dose-0', due_on: '2024-05-09', given_on: '2024-05-09', status: 'given' };
  await renderVaccinations({ doses: [buildVaccineDose(givenDose), buildVaccineDose()] });

  const headings = await screen.findAllByRole('heading', { name: /year|weeks/ });

  expect(headings.map((heading) => heading.props.children)).toEqual([
    '1 year',
    '8 weeks · all given',
  ]);
});

test('a dose is marked as given on the chosen date', async () => {
  await renderVaccinations();
  await pressButton('Mark as given');

  await chooseDate('Given on', '2025-03-17');
  await pressButton('Save');

  await screen.findByText('MMRV, dose 1 marked as given');
  await waitForChanges({ given_on: '2025-03-17' });
});

test('Undo clears the date that a dose was given', async () => {
  await renderVaccinations();
  await pressButton('Mark as given');
  await pressButton('Save');

  await pressButton('Undo');

  await waitForChanges({ given_on: null });
});

test('an edit sends only the changed field', async () => {
  await renderVaccinations();
  await pressButton(/^MMRV, dose 1/);
  await pressButton('Edit');

  await pressButton('Remind me a day earlier');
  await pressButton('Save');

  await waitForChanges({ remind_days_before: 2 });
});

test.each([
  [0, 'Remind me a day later'],
  [14, 'Remind me a day earlier'],
])('at %p days, %p is disabled', async (dayCount, buttonName) => {
  await renderVaccinations({ doses: [buildVaccineDose({ remind_days_before: dayCount })] });

  await pressButton(/^MMRV, dose 1/);
  await pressButton('Edit');

  expect(await screen.findByRole('button', { name: buttonName })).toBeDisabled();
});

test('a new dose needs a name and a due date', async () => {
  await renderVaccinations({ doses: [] });
  await pressButton('Add a dose');

  await pressButton('Save');

  expect(await screen.findByText('Enter the name of the vaccine.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the date that it’s due.')).toBeOnTheScreen();
});

test('deleting the only dose shows the empty state', async () => {
  apiMock.onDelete(DOSE_PATH).reply(204);
  await renderVaccinations();
  await pressButton(/^MMRV, dose 1/);
  apiMock.onGet(DOSES_PATH).reply(200, { items: [] });

  await pressButton('Delete');
  await pressButton('Delete dose');

  expect(await screen.findByText('No doses yet')).toBeOnTheScreen();
});

test('a denied permission links to the system settings', async () => {
  const { device } = await renderVaccinations({ permissionStatus: 'denied' });

  await pressButton('Open Settings');

  expect(device.links.openSettings).toHaveBeenCalled();
});

test('reminders that are off can be turned on from the hint', async () => {
  apiMock.onPatch('/me').reply(200, buildUser());
  await renderVaccinations({ user: { notify_vaccine: false } });

  await pressButton('Turn on reminders');

  await waitFor(() => expect(screen.queryByText('Turn on reminders')).not.toBeOnTheScreen());
  expect(getRequestBodies('patch', '/me')).toEqual([{ notify_vaccine: true }]);
});
