import { screen } from '@testing-library/react-native';

import MediaImage from '../../src/components/media/MediaImage';
import { renderScreen } from '../support/renderScreen';

test('a queued original is decoded at the size of its view', async () => {
  const media = { id: 'item-1', kind: 'image', local_uri: 'file:///documents/original.heic' };

  await renderScreen(() => <MediaImage media={media} label="Photo" />);

  expect(screen.getByLabelText('Photo')).toHaveProp('enforceEarlyResizing', true);
});
