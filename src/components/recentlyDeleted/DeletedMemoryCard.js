import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useEraseMemoryMutation, useRestoreMemoryMutation } from '../../hooks/useDeletedMemories';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatDate } from '../../utils/dates';
import { formatTileLabel, formatTimeUntilErased } from '../../utils/memoryLabels';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import MemoryThumbnail from '../media/MemoryThumbnail';
import MutationConfirmSheet from '../MutationConfirmSheet';

const THUMBNAIL_SIZE = 88;

const DeletedMemoryCard = ({ tile, today }) => {
  const restoreMutation = useRestoreMemoryMutation();
  const eraseMutation = useEraseMemoryMutation(tile.child_id);
  const eraseSheet = useDisclosure();
  const isRestoring = restoreMutation.isPending || restoreMutation.isSuccess;

  return (
    <Card style={styles.card}>
      <MemoryThumbnail media={tile.cover_media} size={THUMBNAIL_SIZE} />
      <View style={styles.details}>
        <AppText variant="bodyStrong">{formatDate(tile.taken_on)}</AppText>
        {tile.story_excerpt !== null && (
          <AppText variant="keepsakeSmall" numberOfLines={2}>
            {tile.story_excerpt}
          </AppText>
        )}
        <AppText variant="bodySmall" color="textSecondary">
          {formatTimeUntilErased(tile, today)}
        </AppText>
        <View style={styles.actions}>
          <Button
            compact
            variant="tonal"
            label="Restore"
            aria-label={`Restore ${formatTileLabel(tile)}`}
            loading={isRestoring}
            onPress={() => restoreMutation.mutate(tile.id)}
          />
          {!isRestoring && (
            <Button
              compact
              variant="dangerText"
              label="Erase"
              aria-label={`Erase ${formatTileLabel(tile)}`}
              onPress={eraseSheet.open}
            />
          )}
        </View>
      </View>
      <MutationConfirmSheet
        mutation={eraseMutation}
        variables={tile.id}
        visible={eraseSheet.visible}
        title="Erase this memory for good?"
        message={`The memory from ${formatDate(tile.taken_on)} will be erased with its likes and comments. This can’t be undone.`}
        confirmLabel="Erase for good"
        onDismiss={eraseSheet.close}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  details: { flex: 1, gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
});

export default DeletedMemoryCard;
