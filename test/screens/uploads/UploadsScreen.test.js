import { screen } from '@testing-library/react-native';

import UploadsScreen from '../../../src/screens/uploads/UploadsScreen';
import { createFakeDevice } from '../../support/fakes';
import { buildPickedPhoto, buildPickedVideo } from '../../support/fakes/media';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';
import {
  createDraft,
  createEditDraft,
  enqueueMemory,
  listEntries,
  openQueue,
} from '../../support/uploadQueue';

const refuseVideo = ({ items }) => ({ failure: { code: 'video_too_long', itemId: items[1].id } });
const refuseAccess = () => ({ failure: { code: 'forbidden', itemId: null } });

const renderFailedEntry = async (getChanges, session) => {
  const device = createFakeDevice();
  const queue = await openQueue(device);
  const entry = await enqueueMemory(queue, {
    story: 'Park',
    assets: [buildPickedPhoto(), buildPickedVideo()],
  });
  await queue.updateEntry(entry.id, getChanges);
  return renderScreen(UploadsScreen, { device, ...session });
};

test('says when nothing is waiting', async () => {
  await renderScreen(UploadsScreen);

  expect(await screen.findByText('All safely uploaded')).toBeOnTheScreen();
});

test('says that uploading needs the app to be open', async () => {
  const device = createFakeDevice();
  await enqueueMemory(await openQueue(device), { story: 'Park' });

  await renderScreen(UploadsScreen, { device });

  expect(await screen.findByText(/Keep Dandle open/)).toBeOnTheScreen();
});

test('gives the reason for a refused item', async () => {
  await renderFailedEntry(refuseVideo);

  expect(await screen.findByText('This video is longer than 3 minutes.')).toBeOnTheScreen();
});

test('names the child when access to it has ended', async () => {
  await renderFailedEntry(refuseAccess, { children: [] });

  expect(await screen.findByText('You can no longer add to Mia’s album.')).toBeOnTheScreen();
});

test('Retry makes the entry pending again', async () => {
  await renderFailedEntry(refuseAccess);

  await pressButton('Retry');

  expect(screen.getByText('Waiting')).toBeOnTheScreen();
});

test('leaves out only the refused item', async () => {
  const { device } = await renderFailedEntry(refuseVideo);

  await pressButton('Leave this video out');
  await pressButton('Leave it out');

  expect(listEntries(await openQueue(device))).toMatchObject([
    { items: [{ kind: 'image' }], failure: null },
  ]);
});

test('saves the original files to the phone', async () => {
  const { device } = await renderFailedEntry(refuseAccess, { children: [] });

  await pressButton('Save to phone');

  expect(await screen.findByText('1 photo and 1 video saved to your phone')).toBeOnTheScreen();
  expect(
    device.mediaLibrary.saveFile.mock.calls.map(([uri]) => device.files.readContent(uri)),
  ).toEqual([buildPickedPhoto().uri, buildPickedVideo().uri]);
});

test('copies the story', async () => {
  const { device } = await renderFailedEntry(refuseAccess);

  await pressButton('Options for 22 March 2025');
  await pressButton('Copy the text');

  expect(device.clipboard.copyText).toHaveBeenCalledWith('Park');
});

test('discards an entry and its files after confirmation', async () => {
  const { device } = await renderFailedEntry(refuseAccess);

  await pressButton('Options for 22 March 2025');
  await pressButton('Discard…');
  await pressButton('Discard');

  expect(device.files.documents.size).toBe(0);
  expect(listEntries(await openQueue(device))).toEqual([]);
});

test('reopens a draft in its form', async () => {
  const device = createFakeDevice();
  await createDraft(await openQueue(device), { story: 'Half a thought' });
  const { onNavigate } = await renderScreen(UploadsScreen, { device });

  await pressButton('Continue');

  expect(onNavigate).toHaveBeenCalledWith('AddMemory', undefined);
});

describe('a waiting memory with unsaved changes', () => {
  let entry;
  let view;

  beforeEach(async () => {
    const device = createFakeDevice();
    const queue = await openQueue(device);
    entry = await enqueueMemory(queue, { story: 'Dcuk' });
    await createEditDraft(queue, entry, { changes: { story: 'Duck' } });
    view = await renderScreen(UploadsScreen, { device });
  });

  test('says why it is not uploading', async () => {
    expect(await screen.findByText('Being edited')).toBeOnTheScreen();
  });

  test('opens in its form', async () => {
    await pressButton('Options for 22 March 2025');
    await pressButton('Edit memory');

    expect(view.onNavigate).toHaveBeenCalledWith('EditMemory', { memoryId: entry.memory.id });
  });

  test('is discarded with its changes', async () => {
    await pressButton('Options for 22 March 2025');
    await pressButton('Discard…');
    await pressButton('Discard');

    expect(await screen.findByText('All safely uploaded')).toBeOnTheScreen();
  });
});
