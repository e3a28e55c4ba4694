import { execFileSync } from 'node:child_process';
import { pathToFileURL } from 'node:url';

import { pressButton } from './controls';
import { test } from './fixtures';

/** Presses Download on the Export screen, unpacks the archive and returns the URL of its page. */
export const downloadExport = async (page) => {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Download album');
  const archivePath = await (await downloadEvent).path();
  const outputDirectory = test.info().outputPath('export');
  execFileSync('python3', ['-m', 'zipfile', '--extract', archivePath, outputDirectory]);
  return pathToFileURL(`${outputDirectory}/index.html`).href;
};
