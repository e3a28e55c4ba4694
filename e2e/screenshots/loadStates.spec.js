import { getDemoAccount } from '../support/api';
import { captureScreenshot } from '../support/captureScreenshot';
import { getButton, openScreen } from '../support/controls';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/states';

const UNKNOWN_MEMORY_PATH = '/memories/00000000-0000-4000-8000-000000000000';

/** Screens that a tab and buttons lead to: `[name, request path, tab name, ...button names]`. */
const NESTED_SCREENS = [
  ['albums', '/children/*/albums', 'Albums'],
  ['album', '/children/*/memories?*album_id*', 'Albums', /^Days out/],
  ['baby-book', '/children/*/record-answers', 'Baby book'],
  ['growth', '/children/*/growth-entries', 'Baby book', /^Growth/],
  ['vaccinations', '/children/*/vaccine-doses', 'Baby book', /^Vaccinations/],
  ['schedule', '/children/*/vaccine-schedules', 'Baby book', /^Vaccinations/, 'from a schedule'],
  ['family', '/children/*/memberships', 'Family'],
  ['inbox', '/notifications?*', 'Home', 'Notifications'],
  ['month-picker', '/children/*/month-counts', 'Home', 'Calendar', 'choose a month'],
  ['search-results', '/memories?*', 'Home', /^Search$/, /^Search$/],
  ['recently-deleted', '/children/*/deleted-memories*', 'Settings', 'Recently deleted'],
  ['export', '/children/*/export', 'Settings', 'Export'],
  ['delete-child', '/children/*/memberships', 'Settings', '’s details', 'Delete'],
  ['delete-account', '/children/*/memberships', 'Settings', 'Delete account'],
];

/** Screens that the app starts on: `[name, request path, link path]`. */
const INITIAL_SCREENS = [
  ['child-list', '/children', '/'],
  ['home', '/children/*/memories*', '/'],
  ['memory', UNKNOWN_MEMORY_PATH, UNKNOWN_MEMORY_PATH],
  ['accept-invite', '/invites/*', '/invite/00000000'],
];

const PARENT = { displayName: 'Mum', nameSuffix: '' };
const FOLLOWER = { displayName: 'Uncle Theo', nameSuffix: '-follower' };
const FOLLOWER_SCREEN_NAMES = [
  'albums',
  'album',
  'inbox',
  'month-picker',
  'search-results',
  'home',
  'memory',
];

const listViewers = (screenName) =>
  FOLLOWER_SCREEN_NAMES.includes(screenName) ? [PARENT, FOLLOWER] : [PARENT];

const captureLoadStates = async (page, name, { waitForRequest, failRequests }) => {
  await waitForRequest();
  await captureScreenshot(page, `${name}-loading`);

  await failRequests();
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, `${name}-error`);
};

NESTED_SCREENS.forEach(([name, requestPath, ...controlNames]) => {
  listViewers(name).forEach(({ displayName, nameSuffix }) => {
    test(`${name}${nameSuffix} while loading and after a server error`, async ({ openApp }) => {
      const page = await openApp(await getDemoAccount(displayName));
      const heldRequests = await holdRequests(page, requestPath);
      await openScreen(page, ...controlNames);
      await captureLoadStates(page, `${name}${nameSuffix}`, heldRequests);
    });
  });
});

INITIAL_SCREENS.forEach(([name, requestPath, path]) => {
  listViewers(name).forEach(({ displayName, nameSuffix }) => {
    test(`${name}${nameSuffix} while loading and after a server error`, async ({ openApp }) => {
      let heldRequests;
      const beforeLoad = async (newPage) => {
        heldRequests = await holdRequests(newPage, requestPath);
      };
      const page = await openApp(await getDemoAccount(displayName), { path, beforeLoad });
      await captureLoadStates(page, `${name}${nameSuffix}`, heldRequests);
    });
  });
});
