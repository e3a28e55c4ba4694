import { callApi, createAccount, createChild, createInvite } from '../support/api';
import { captureScreenshot, captureWithText, waitUntilLoaded } from '../support/captureScreenshot';
import { getButton, openScreen } from '../support/controls';
import { test } from '../support/fixtures';
import { openFirstPhoto } from '../support/memories';
import { openConnectedApp } from '../support/sharingSteps';
import { failStorageCalls, goOffline, holdRequests, holdStorageCalls } from '../support/states';
import { createPopulatedFamily, deleteChild, openDemo } from './accounts';
import { SCREEN_VIEWS } from './screens';

const UNKNOWN_MEMORY_PATH = '/memories/00000000-0000-4000-8000-000000000000';

/** Screens that the app starts on. */
const INITIAL_SCREENS = [
  { name: 'child-list', path: '/', requestPath: '/children' },
  { name: 'memory-link', path: UNKNOWN_MEMORY_PATH, requestPath: UNKNOWN_MEMORY_PATH },
  { name: 'accept-invite', path: '/invite/00000000', requestPath: '/invites/*' },
];

const captureLoadingAndError = async (page, name, failLoading) => {
  await captureScreenshot(page, `${name}-loading`);

  await failLoading(page);
  await getButton(page, 'Try again').last().waitFor();
  await captureScreenshot(page, `${name}-error`);
};

const captureRequestStates = async (page, name, { waitForRequest, failRequests }) => {
  await waitForRequest();
  await captureLoadingAndError(page, name, failRequests);

  await goOffline(page);
  await page.unrouteAll();
  // A click would first scroll the button into view.
  await getButton(page, 'Try again').last().dispatchEvent('click');
  await captureWithText(page, 'can’t reach Dandle', `${name}-error-offline`);
};

const openDemoWithHeldRequests = async (openApp, { role = 'parent', path, requestPath }) => {
  let heldRequests;
  const beforeLoad = async (newPage) => {
    heldRequests = await holdRequests(newPage, requestPath);
  };
  const page = await openDemo(openApp, role, { path, beforeLoad });
  return { page, heldRequests };
};

INITIAL_SCREENS.forEach((screen) => {
  test(`${screen.name} while its request is pending, then fails`, async ({ openApp }) => {
    const { page, heldRequests } = await openDemoWithHeldRequests(openApp, screen);
    await captureRequestStates(page, screen.name, heldRequests);
  });
});

SCREEN_VIEWS.filter((view) => view.requestPath).forEach((view) => {
  test(`${view.name} while its request is pending, then fails`, async ({ openApp }) => {
    const { page, heldRequests } = await openDemoWithHeldRequests(openApp, view);
    await openScreen(page, ...view.steps);
    await captureRequestStates(page, view.name, heldRequests);
  });
});

// Losing access to any child resets the cached data that is not keyed by another child.
SCREEN_VIEWS.filter((view) => view.reloadPath).forEach(({ name, role, steps, reloadPath }) => {
  test(`${name} while its reload is pending, then fails`, async ({ openApp }) => {
    const viewer = (await createPopulatedFamily())[role];
    const otherParent = await createAccount();
    const otherChild = await createChild(otherParent);
    const { code } = await createInvite(otherParent, otherChild);
    await callApi(viewer, 'POST', `/invites/${code}/accept`);
    const page = await openConnectedApp(openApp, viewer);
    await openScreen(page, ...steps, waitUntilLoaded);

    const heldRequests = await holdRequests(page, reloadPath);
    await deleteChild(otherParent, otherChild);
    await captureRequestStates(page, name, heldRequests);
  });
});

SCREEN_VIEWS.filter((view) => view.readsStorage).forEach(({ name, role, steps }) => {
  test(`${name} while the phone's storage opens, then fails`, async ({ openApp }) => {
    const page = await openDemo(openApp, role, {
      beforeLoad: (newPage) => newPage.addInitScript(holdStorageCalls, ['CacheStorage', 'open']),
    });
    await openScreen(page, ...steps);
    await captureLoadingAndError(page, name, failStorageCalls);
  });
});

test('comments while their request is pending, then fails', async ({ openApp }) => {
  const { page, heldRequests } = await openDemoWithHeldRequests(openApp, {
    requestPath: '/memories/*/comments*',
  });
  await openScreen(page, 'Home', openFirstPhoto);
  await page.getByRole('progressbar', { name: 'Loading comments' }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'memory-comments-loading');

  await heldRequests.failRequests();
  await getButton(page, 'Try again').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'memory-comments-error');
});
