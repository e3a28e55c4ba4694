import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSaveToPhone } from '../../hooks/useSaveToPhone';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useUploadQueue } from '../../hooks/useUploadQueue';
import { showStorageErrorToast } from '../../uploads/showStorageErrorToast';
import { getErrorMessage } from '../../utils/getErrorMessage';
import AppText from '../AppText';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import ItemThumbnail from './ItemThumbnail';

const getFailureMessage = ({ action, childName, failure }) => {
  if (failure.code !== 'forbidden') {
    return getErrorMessage(failure);
  }
  return action === 'create'
    ? `You can no longer add to ${childName}’s album.`
    : 'This memory was deleted, or you can no longer change it.';
};

const RemoveItemButton = ({ entry, item, style }) => {
  const queue = useUploadQueue();
  const sheet = useDisclosure();
  const noun = item.kind === 'video' ? 'video' : 'photo';
  const outcome =
    entry.items.length > 1
      ? 'The rest will upload without it.'
      : 'Your story will be kept as a note.';

  const handleConfirm = () => {
    sheet.close();
    queue.removeRefusedItem(entry.id).catch(showStorageErrorToast);
  };

  return (
    <>
      <Button compact label={`Leave this ${noun} out`} onPress={sheet.open} style={style} />
      <ConfirmSheet
        visible={sheet.visible}
        onDismiss={sheet.close}
        title={`Leave this ${noun} out?`}
        message={`${outcome} If you took it with the camera in Dandle, save it to your phone first.`}
        confirmLabel="Leave it out"
        onConfirm={handleConfirm}
      />
    </>
  );
};

/** Why a queue entry failed, and what the user can do about it. */
const EntryFailure = ({ entry }) => {
  const styles = useThemedStyles(createStyles);
  const queue = useUploadQueue();
  const { saveToPhone, isSaving } = useSaveToPhone();
  const refusedItem = entry.items.find((item) => item.id === entry.failure.itemId);
  const hasOtherContent = entry.items.length > 1 || entry.memory.story !== '';

  return (
    <>
      <View style={styles.reason}>
        {refusedItem && (
          <ItemThumbnail item={refusedItem} showDuration={false} style={styles.refusedItem} />
        )}
        <AppText variant="bodySmall" color="onErrorContainer" style={styles.message}>
          {getFailureMessage(entry)}
        </AppText>
      </View>
      <View style={styles.actions}>
        {refusedItem && hasOtherContent && (
          <RemoveItemButton entry={entry} item={refusedItem} style={styles.wideAction} />
        )}
        <Button
          compact
          variant="tonal"
          icon="refresh"
          label="Retry"
          onPress={() => queue.retryEntry(entry.id).catch(showStorageErrorToast)}
          style={styles.action}
        />
        {entry.items.length > 0 && (
          <Button
            compact
            variant="secondary"
            label="Save to phone"
            loading={isSaving}
            onPress={() => saveToPhone(entry.items)}
            style={styles.action}
          />
        )}
      </View>
    </>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    reason: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      padding: SPACING.md,
      borderRadius: RADIUS.control,
      backgroundColor: colors.errorContainer,
    },
    refusedItem: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
    message: { flex: 1 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    action: { flexGrow: 1 },
    wideAction: { width: '100%' },
  });

export default EntryFailure;
