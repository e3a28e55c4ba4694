import { createMemory, getSamplePhoto } from '../support/api';
import { getHeading, openTab, pressButton } from '../support/controls';
import { downloadExport } from '../support/downloadExport';
import { createFamily } from '../support/families';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/states';

const HTML_STORY = '<b>First</b> steps & <script>more</script>';

test('a downloaded export shows the album with no network', async ({ openApp }) => {
  const { parent, child } = await createFamily();
  await createMemory(parent, child, { story: HTML_STORY, files: [await getSamplePhoto()] });
  const page = await openApp(parent);
  await openTab(page, 'Settings');
  await pressButton(page, 'Export');

  const pageUrl = await downloadExport(page);
  await goOffline(page);
  await page.goto(pageUrl);

  await expect(getHeading(page, /^May 2024$/)).toBeVisible();
  await expect(page.getByText(HTML_STORY)).toBeVisible();
  await expect(page.getByAltText('Photo from 10 May 2024')).not.toHaveJSProperty('naturalWidth', 0);
});
