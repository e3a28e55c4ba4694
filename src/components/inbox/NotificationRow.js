import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatRelativeTime } from '../../utils/dates';
import { describeNotification } from '../../utils/notificationText';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Button from '../Button';
import Card from '../Card';
import MemoryThumbnail from '../media/MemoryThumbnail';
import Touchable from '../Touchable';

const AVATAR_SIZE = 44;
const PREVIEW_SIZE = 48;

/** One inbox entry. A batch shows its latest memories below the sentence, each one a button. */
const NotificationRow = ({ notification, isNew, onMemoryPress, onTimelinePress }) => {
  const { actor, action } = describeNotification(notification);
  const { memories, comment_body: commentBody } = notification;
  const isBatch = memories.length > 1;
  const remainingCount = notification.memory_count - memories.length;

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onMemoryPress(memories[0])} style={styles.summary}>
        <Avatar name={actor} size={AVATAR_SIZE} />
        <View style={styles.text}>
          <AppText>
            <AppText variant="bodyStrong">{actor}</AppText> {action}
          </AppText>
          {Boolean(commentBody) && (
            <AppText variant="keepsakeSmall" numberOfLines={3}>
              “{commentBody}”
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary">
            {isNew && (
              <AppText variant="captionStrong" color="accent">
                New ·{' '}
              </AppText>
            )}
            {formatRelativeTime(notification.created_at)}
          </AppText>
        </View>
        {!isBatch && <MemoryThumbnail media={memories[0].cover_media} size={PREVIEW_SIZE} />}
      </Touchable>
      {isBatch && (
        <View style={styles.previews}>
          {memories.map((memory, index) => (
            <Touchable
              key={memory.id}
              aria-label={`Open memory ${index + 1} of ${notification.memory_count}`}
              onPress={() => onMemoryPress(memory)}
            >
              <MemoryThumbnail media={memory.cover_media} size={PREVIEW_SIZE} />
            </Touchable>
          ))}
        </View>
      )}
      {remainingCount > 0 && (
        <Button
          compact
          variant="tonal"
          label={`See ${remainingCount} more on the timeline`}
          onPress={onTimelinePress}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.sm, padding: SPACING.md },
  summary: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  previews: { flexDirection: 'row', gap: SPACING.xs, marginLeft: AVATAR_SIZE + SPACING.md },
});

export default NotificationRow;
