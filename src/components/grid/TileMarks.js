import { StyleSheet } from 'react-native';

import { formatDuration } from '../../utils/dates';
import MediaPill from '../media/MediaPill';

const MARK_INSET = 6;

const getContentMarks = (tile) =>
  [
    tile.visibility === 'parents' && { icon: 'lock' },
    tile.media_count > 1 && { icon: 'image-multiple', text: tile.media_count },
  ].filter(Boolean);

const getReactionMarks = (tile) =>
  [
    tile.like_count > 0 && { icon: 'heart', text: tile.like_count },
    tile.comment_count > 0 && { icon: 'comment', text: tile.comment_count },
  ].filter(Boolean);

const TileMarks = ({ tile, isLarge, childName }) => (
  <>
    {childName && <MediaPill marks={[{ text: childName }]} style={styles.topLeft} />}
    <MediaPill marks={getContentMarks(tile)} style={styles.topRight} />
    {isLarge && <MediaPill marks={getReactionMarks(tile)} style={styles.bottomLeft} />}
    {tile.cover_media?.kind === 'video' && (
      <MediaPill
        marks={[{ icon: 'play', text: formatDuration(tile.cover_media.duration_s) }]}
        style={styles.bottomRight}
      />
    )}
  </>
);

const styles = StyleSheet.create({
  topLeft: { top: MARK_INSET, left: MARK_INSET, maxWidth: '50%' },
  topRight: { top: MARK_INSET, right: MARK_INSET },
  bottomLeft: { bottom: MARK_INSET, left: MARK_INSET },
  bottomRight: { bottom: MARK_INSET, right: MARK_INSET },
});

export default TileMarks;
