import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import ScrapbookScreen from '../../../src/screens/recordBook/ScrapbookScreen';
import { apiMock } from '../../support/apiMock';
import { buildRecordAnswer, buildRecordPhoto } from '../../support/builders/recordBook';
import { pressButton, swipeToPage } from '../../support/interactions';
import { mockRecordBook, RECORD_ANSWERS_PATH } from '../../support/mockRoutes';
import { renderScreen } from '../../support/renderScreen';

const renderScrapbook = (answers) => {
  mockRecordBook(answers);
  return renderScreen(ScrapbookScreen, { params: { childId: 'child-1' } });
};

const findShareButton = () => screen.findByRole('button', { name: 'Share as PDF' });

test('opens on the cover', async () => {
  await renderScrapbook([buildRecordAnswer()]);

  expect(await screen.findByText('Born 14 March 2024')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous page' })).toBeDisabled();
});

test('a swipe shows the answered question that comes first in the book', async () => {
  await renderScrapbook([
    buildRecordAnswer(),
    buildRecordAnswer({ question_id: 'pregnancy-news', text: 'By phone.' }),
  ]);

  await swipeToPage('scrapbook-pages', 1);

  expect(screen.getByText('By phone.')).toBeOnTheScreen();
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('an empty book leads to the first question', async () => {
  const { onNavigate } = await renderScrapbook([]);

  await pressButton('Answer the first question');

  expect(onNavigate).toHaveBeenCalledWith('RecordAnswer', {
    childId: 'child-1',
    questionId: 'pregnancy-news',
  });
});

test('the PDF has the answers that the server holds at that moment', async () => {
  const { device } = await renderScrapbook([buildRecordAnswer()]);
  const shareButton = await findShareButton();
  mockRecordBook([buildRecordAnswer({ text: 'Just changed.' })]);

  await fireEventAsync.press(shareButton);

  await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalled());
  expect(device.printer.printToFile.mock.calls[0][0]).toContain('Just changed.');
});

test('shows progress while the photos are prepared', async () => {
  const { device } = await renderScrapbook([buildRecordAnswer({ photo: buildRecordPhoto() })]);
  device.files.downloadToCache
    .mockResolvedValueOnce('file:///cache/cover.jpg')
    .mockReturnValueOnce(new Promise(() => {}));

  await fireEventAsync.press(await findShareButton());

  expect(await screen.findByText('Preparing photo 2 of 2…')).toBeOnTheScreen();
});

test('gives the cause when the PDF cannot be made offline', async () => {
  await renderScrapbook([buildRecordAnswer()]);
  const shareButton = await findShareButton();
  apiMock.onGet(RECORD_ANSWERS_PATH).networkError();

  await fireEventAsync.press(shareButton);

  expect(await screen.findByText(/We can’t reach Dandle/)).toBeOnTheScreen();
});
