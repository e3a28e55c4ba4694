import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme';
import IconTile from '../IconTile';
import RemoteImage from '../RemoteImage';

const PREVIEW_SIZE = 48;

/** A memory's small square cover, or a quotation mark for a note. */
const MemoryPreview = ({ memory: { cover_media: coverMedia } }) =>
  coverMedia ? (
    <RemoteImage
      path={coverMedia.thumbnail_url}
      cacheKey={`${coverMedia.id}:thumbnail`}
      style={styles.image}
    />
  ) : (
    <IconTile icon="format-quote-open" tone="note" size={PREVIEW_SIZE} />
  );

const styles = StyleSheet.create({
  image: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: RADIUS.control },
});

export default MemoryPreview;
