import { getButton, getSheetButton } from '../support/controls';
import { getTiles, NONEMPTY_PERIOD_NAME, openFirstPhoto } from '../support/memories';

/**
 * @typedef {object} ScreenEntry
 * @property {string} name Starts the name of each of its screenshots.
 * @property {string} [routeName] A sheet has none.
 * @property {Array} steps The arguments of `openScreen`.
 * @property {boolean} [hasFollowerView] Whether it is also captured as a follower.
 * @property {boolean} [hasEmptyState]
 * @property {boolean} [needsChild] Whether it becomes unavailable when its child is deleted.
 * @property {string} [requestPath] The request that it waits for when it opens.
 * @property {string} [reloadPath] For a screen that opens on cached data: the request that it
 *   waits for after the cache is reset.
 * @property {boolean} [readsStorage] Whether it waits for the drafts that the phone stores.
 */

const waitForTiles = (page) => getTiles(page).first().waitFor();
const openFollowersPhoto = (page) =>
  getButton(page, /^Photo, /)
    .nth(1)
    .click();
const chooseLastDay = (page) => getSheetButton(page, NONEMPTY_PERIOD_NAME).last().click();

const ALBUM = ['Albums', /^Days out/];
const SECTION = ['Baby book', 'Arrival, '];
const VACCINATIONS = ['Baby book', /^Vaccinations/];
const CHILD_DETAILS = ['Settings', '’s details'];
const MEMORIES_PATH = '/children/*/memories*';

/**
 * Every signed-in screen, and each sheet that loads data. The specs beside this file capture each
 * entry in each state that it has.
 * @type {ScreenEntry[]}
 */
export const SCREENS = [
  {
    name: 'home',
    routeName: 'Home',
    steps: ['Home'],
    hasFollowerView: true,
    hasEmptyState: true,
    needsChild: true,
    requestPath: MEMORIES_PATH,
  },
  { name: 'child-switcher', steps: ['Home', 'switch child'], hasFollowerView: true },
  {
    name: 'calendar',
    steps: ['Home', waitForTiles, 'Calendar'],
    hasFollowerView: true,
    requestPath: '/children/*/day-counts*',
  },
  {
    name: 'month-picker',
    steps: ['Home', waitForTiles, 'Calendar', 'choose a month'],
    hasFollowerView: true,
    requestPath: '/children/*/month-counts',
  },
  {
    name: 'date-view',
    routeName: 'DateView',
    steps: ['Home', waitForTiles, 'Calendar', chooseLastDay],
    hasFollowerView: true,
    needsChild: true,
    requestPath: '/children/*/memories?*from=*',
  },
  {
    name: 'search',
    routeName: 'Search',
    steps: ['Home', /^Search$/],
    hasFollowerView: true,
    needsChild: true,
  },
  {
    name: 'search-results',
    routeName: 'SearchResults',
    steps: ['Home', /^Search$/, /^Search$/],
    hasFollowerView: true,
    hasEmptyState: true,
    needsChild: true,
    requestPath: '/memories?*',
  },
  {
    name: 'inbox',
    routeName: 'Inbox',
    steps: ['Home', 'Notifications'],
    hasFollowerView: true,
    hasEmptyState: true,
    needsChild: true,
    requestPath: '/notifications?*',
  },
  {
    name: 'memory',
    routeName: 'MemoryDetail',
    steps: ['Home', openFirstPhoto],
    hasFollowerView: true,
    needsChild: true,
    requestPath: '/memories/*',
  },
  {
    name: 'memory-likes',
    steps: ['Home', openFirstPhoto, /^Liked by/],
    hasFollowerView: true,
    requestPath: '/memories/*/likes',
  },
  {
    name: 'memory-viewer',
    routeName: 'MediaViewer',
    steps: ['Home', openFirstPhoto, /^Photo 1 of/],
    hasFollowerView: true,
    needsChild: true,
    reloadPath: '/memories/*',
  },
  {
    name: 'edit-memory',
    routeName: 'EditMemory',
    steps: ['Home', openFollowersPhoto, 'More options', 'Edit memory'],
    hasFollowerView: true,
    needsChild: true,
    reloadPath: '/memories/*',
  },
  {
    name: 'add-memory',
    routeName: 'AddMemory',
    steps: ['Home', 'Add a memory'],
    hasFollowerView: true,
    needsChild: true,
    readsStorage: true,
  },
  {
    name: 'album-picker',
    steps: ['Home', 'Add a memory', 'Album, No album'],
    hasFollowerView: true,
    hasEmptyState: true,
    requestPath: '/children/*/albums',
  },
  {
    name: 'import',
    routeName: 'ImportByDay',
    steps: ['Settings', 'Import from camera roll'],
    hasFollowerView: true,
    needsChild: true,
    readsStorage: true,
  },
  {
    name: 'uploads',
    routeName: 'Uploads',
    steps: ['Settings', 'Uploads'],
    hasFollowerView: true,
    readsStorage: true,
  },
  {
    name: 'albums',
    routeName: 'Albums',
    steps: ['Albums'],
    hasFollowerView: true,
    hasEmptyState: true,
    needsChild: true,
    requestPath: '/children/*/albums',
  },
  {
    name: 'album',
    routeName: 'AlbumDetail',
    steps: ALBUM,
    hasFollowerView: true,
    needsChild: true,
    requestPath: MEMORIES_PATH,
  },
  {
    name: 'album-cover',
    routeName: 'AlbumCover',
    steps: [...ALBUM, 'Album options', 'Choose cover'],
    needsChild: true,
    requestPath: MEMORIES_PATH,
  },
  {
    name: 'album-memories',
    routeName: 'AlbumMemories',
    steps: [...ALBUM, 'Album options', 'Add or remove memories'],
    needsChild: true,
    requestPath: MEMORIES_PATH,
  },
  {
    name: 'baby-book',
    routeName: 'BabyBook',
    steps: ['Baby book'],
    hasEmptyState: true,
    needsChild: true,
    requestPath: '/children/*/{record-answers,growth-entries,vaccine-doses}',
  },
  {
    name: 'record-section',
    routeName: 'RecordSection',
    steps: SECTION,
    hasEmptyState: true,
    needsChild: true,
    reloadPath: '/record-questions',
  },
  {
    name: 'record-answer',
    routeName: 'RecordAnswer',
    steps: [...SECTION, 'hold you for the first time'],
    hasEmptyState: true,
    needsChild: true,
    reloadPath: '/record-questions',
  },
  {
    name: 'scrapbook',
    routeName: 'Scrapbook',
    steps: ['Baby book', 'Open scrapbook'],
    hasEmptyState: true,
    needsChild: true,
    reloadPath: '/record-questions',
  },
  {
    name: 'growth',
    routeName: 'Growth',
    steps: ['Baby book', /^Growth/],
    hasEmptyState: true,
    needsChild: true,
    requestPath: '/children/*/growth-entries',
  },
  {
    name: 'vaccinations',
    routeName: 'Vaccinations',
    steps: VACCINATIONS,
    hasEmptyState: true,
    needsChild: true,
    requestPath: '/children/*/vaccine-doses',
  },
  {
    name: 'vaccine-schedule',
    routeName: 'VaccineSchedule',
    steps: [...VACCINATIONS, 'from a schedule'],
    needsChild: true,
    requestPath: '/children/*/vaccine-schedules',
  },
  {
    name: 'family',
    routeName: 'Family',
    steps: ['Family'],
    needsChild: true,
    requestPath: '/children/*/memberships',
  },
  { name: 'invite', routeName: 'Invite', steps: ['Family', /^Invite$/], needsChild: true },
  {
    name: 'invite-code',
    routeName: 'AcceptInvite',
    steps: ['Home', 'switch child', 'I have an invite code'],
  },
  {
    name: 'following',
    routeName: 'Following',
    steps: ['Settings', 'Following'],
    hasFollowerView: true,
  },
  { name: 'child-add', routeName: 'AddChild', steps: ['Home', 'switch child', 'Add a child'] },
  { name: 'child-edit', routeName: 'EditChild', steps: CHILD_DETAILS, needsChild: true },
  {
    name: 'child-delete',
    routeName: 'DeleteChild',
    steps: [...CHILD_DETAILS, 'Delete'],
    needsChild: true,
    requestPath: '/children/*/memberships',
  },
  {
    name: 'recently-deleted',
    routeName: 'RecentlyDeleted',
    steps: ['Settings', 'Recently deleted'],
    needsChild: true,
    requestPath: '/children/*/deleted-memories*',
  },
  {
    name: 'export',
    routeName: 'ExportChild',
    steps: ['Settings', 'Export'],
    hasEmptyState: true,
    needsChild: true,
    requestPath: '/children/*/export',
  },
  { name: 'settings', routeName: 'Settings', steps: ['Settings'], hasFollowerView: true },
  { name: 'profile', routeName: 'Profile', steps: ['Settings', 'edit your profile'] },
  { name: 'change-email', routeName: 'ChangeEmail', steps: ['Settings', 'Change email'] },
  { name: 'change-password', routeName: 'ChangePassword', steps: ['Settings', 'Change password'] },
  { name: 'about', routeName: 'About', steps: ['Settings', 'About and privacy'] },
  {
    name: 'delete-account',
    routeName: 'DeleteAccount',
    steps: ['Settings', 'Delete account'],
    requestPath: '/children/*/memberships',
  },
];

export const getScreenSteps = (screenName) => SCREENS.find(({ name }) => name === screenName).steps;

/** One entry for each screen and `role`: 'parent' or 'follower'. */
export const SCREEN_VIEWS = SCREENS.flatMap((screen) => [
  { ...screen, role: 'parent' },
  ...(screen.hasFollowerView
    ? [{ ...screen, role: 'follower', name: `${screen.name}-follower` }]
    : []),
]);
