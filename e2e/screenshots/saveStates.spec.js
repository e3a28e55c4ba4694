import { createPhoneAccount } from '../support/accountSteps';
import { createAccount, createInvite } from '../support/api';
import { captureScreenshot, captureWithText } from '../support/captureScreenshot';
import { openScreen, pressButton, runSteps } from '../support/controls';
import { test } from '../support/fixtures';
import { failStorageCalls, holdStorageCalls, holdWriteRequests } from '../support/states';
import { createEmptyFamily, createPopulatedFamily, openDemo } from './accounts';
import {
  checkFirstUnchecked,
  choosePhoto,
  DEMO_FORMS,
  INVITE_FORMS,
  PHONE_ACCOUNT_FORMS,
  POPULATED_FAMILY_FORMS,
  SIGNED_OUT_FORMS,
} from './forms';
import { getScreenSteps } from './screens';

/** The request of the last step never reaches the server, so the demo family stays unchanged. */
const captureSaveStates = async (page, name, steps) => {
  await runSteps(page, steps.slice(0, -1));
  const { waitForRequest, failRequests } = await holdWriteRequests(page);
  await runSteps(page, steps.slice(-1));
  await waitForRequest();
  await captureScreenshot(page, `${name}-saving`);

  await failRequests();
  await captureWithText(page, 'server is having trouble', `${name}-saving-error`);
};

SIGNED_OUT_FORMS.forEach(([name, ...steps]) => {
  test(`${name} while saving, then after a failure`, async ({ openApp }) => {
    await captureSaveStates(await openApp(), name, steps);
  });
});

Object.entries(DEMO_FORMS).forEach(([role, forms]) => {
  forms.forEach(([name, screenName, ...steps]) => {
    test(`${name} while saving, then after a failure`, async ({ openApp }) => {
      const page = await openDemo(openApp, role);
      await openScreen(page, ...getScreenSteps(screenName));
      await captureSaveStates(page, name, steps);
    });
  });
});

POPULATED_FAMILY_FORMS.forEach(([name, screenName, ...steps]) => {
  test(`${name} while saving, then after a failure`, async ({ openApp }) => {
    const { parent } = await createPopulatedFamily();
    const page = await openApp(parent);
    await openScreen(page, ...getScreenSteps(screenName));
    await captureSaveStates(page, name, steps);
  });
});

INVITE_FORMS.forEach(([name, ...steps]) => {
  test(`${name} while saving, then after a failure`, async ({ openApp }) => {
    const { parent, child } = await createEmptyFamily();
    const { code } = await createInvite(parent, child);
    const page = await openApp(await createAccount('Alex'), { path: `/invite/${code}` });
    await captureSaveStates(page, name, steps);
  });
});

PHONE_ACCOUNT_FORMS.forEach(([name, ...steps]) => {
  test(`${name} while saving, then after a failure`, async ({ openApp }) => {
    await captureSaveStates(await openApp(await createPhoneAccount()), name, steps);
  });
});

// A new memory is saved on the phone. Saving it for a second child copies its files.
['add-memory', 'import'].forEach((name) => {
  test(`${name} while its files are prepared`, async ({ openApp }) => {
    const page = await openDemo(openApp, 'parent');
    await openScreen(page, ...getScreenSteps(name));
    await page.evaluate(holdStorageCalls, ['Cache', 'put']);
    await choosePhoto(page);
    await captureWithText(page, 'Getting them ready', `${name}-preparing`);
  });

  test(`${name} while saving, then after a failure`, async ({ openApp }) => {
    const page = await openDemo(openApp, 'parent');
    await holdWriteRequests(page);
    await openScreen(
      page,
      ...getScreenSteps(name),
      choosePhoto,
      /^Save to /,
      checkFirstUnchecked,
      'Done',
    );
    await page.evaluate(holdStorageCalls, ['Cache', 'put']);
    await pressButton(page, 'Save and share');
    await captureScreenshot(page, `${name}-saving`);

    await failStorageCalls(page);
    await captureWithText(page, 'couldn’t be saved on your phone', `${name}-saving-error`);
  });
});
