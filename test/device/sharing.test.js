import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

import { sharing } from '../../src/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('does not treat a cancelled share sheet as an error', async () => {
  await sharing.shareText({ title: 'Invite', message: 'Join us' });

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'Join us', failOnCancel: false }),
  );
});

test('names the type of a shared file for both platforms', async () => {
  await sharing.shareFile('file:///book.pdf', {
    title: 'Book',
    mimeType: 'application/pdf',
    uti: 'com.adobe.pdf',
  });

  expect(shareAsync).toHaveBeenCalledWith('file:///book.pdf', {
    dialogTitle: 'Book',
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});
