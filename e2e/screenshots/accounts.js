import {
  callApi,
  createAccount,
  createAlbum,
  createChild,
  createInvite,
  createMember,
  createMemory,
  getDemoAccount,
  getSamplePhoto,
} from '../support/api';
import { LONG_CHILD_NAME, LONG_DISPLAY_NAME, setCanAdd } from '../support/families';
import {
  BIRTH_DATE,
  createGrowthEntry,
  createVaccineDose,
  getDateFromToday,
} from '../support/health';
import { saveAnswer } from '../support/recordBook';
import { abortRequests } from '../support/states';

const DEMO_NAMES_BY_ROLE = { parent: 'Mum', follower: 'Grandma' };

/** Opens the app as a member of the demo family, whose notifications stay unread for other tests. */
export const openDemo = async (openApp, role, options) => {
  const page = await openApp(await getDemoAccount(DEMO_NAMES_BY_ROLE[role]), options);
  await abortRequests(page, '/notifications/read');
  return page;
};

/** Returns a parent, a child and a follower who can add memories, with names of the maximum length. */
export const createEmptyFamily = async () => {
  const parent = await createAccount('Persephone Featherstonehaugh-Cholmondley');
  const child = await createChild(parent, { name: LONG_CHILD_NAME, birth_date: BIRTH_DATE });
  const follower = await createMember(parent, child, { displayName: LONG_DISPLAY_NAME });
  await setCanAdd({ parent, child, member: follower }, true);
  return { parent, child, follower };
};

const addMemories = async ({ parent, child, follower }) => {
  const album = await createAlbum(
    parent,
    child,
    'Days out at the seaside with all the cousins and their dogs',
  );
  const fields = { taken_on: getDateFromToday({ days: -3 }) };
  await createMemory(follower, child, {
    ...fields,
    files: [await getSamplePhoto({ scene_index: 4 })],
  });
  const photo = await createMemory(parent, child, {
    ...fields,
    album_id: album.id,
    files: [await getSamplePhoto()],
  });
  await callApi(follower, 'PUT', `/memories/${photo.id}/like`);
  await callApi(follower, 'POST', `/memories/${photo.id}/comments`, { body: 'What a treasure.' });
  const note = await createMemory(parent, child, {
    ...fields,
    story: 'Slept through the whole wedding.',
  });
  await callApi(parent, 'DELETE', `/memories/${note.id}`);
};

/** Returns the family of `createEmptyFamily` with one record of each kind. */
export const createPopulatedFamily = async () => {
  const family = await createEmptyFamily();
  const { parent, child } = family;
  await addMemories(family);
  await createInvite(parent, child);
  await saveAnswer(parent, child, 'arrival-first-hold', { text: 'Quiet, and very warm.' });
  await createGrowthEntry(family, { measured_on: BIRTH_DATE, weight_kg: 3.3, height_cm: 50 });
  await createVaccineDose(family, {
    name: 'Diphtheria, tetanus, whooping cough and polio, first booster',
    due_on: getDateFromToday({ days: 1 }),
  });
  return family;
};

export const deleteChild = (parent, { id, name }) =>
  callApi(parent, 'DELETE', `/children/${id}?${new URLSearchParams({ confirmation_name: name })}`);
