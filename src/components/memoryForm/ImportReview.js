import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { MAX_ITEMS_PER_IMPORT } from '../../constants/media';
import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { listReviewGroups } from '../../uploads/dayGroups';
import { formatMemoryCount, formatNameList } from '../../utils/counts';
import { formatItemCounts } from '../../utils/uploadMessages';
import AppText from '../AppText';
import Button from '../Button';
import ListCard from '../ListCard';
import SwitchRow from '../SwitchRow';
import DayGroupCard from './DayGroupCard';
import DestinationCard from './DestinationCard';
import DraftNotices from './DraftNotices';

/** The picked items of Import by day, grouped into the memories that they will become. */
const ImportReview = ({ form, listRef, onAddMore }) => {
  const isLargeText = useIsLargeText();
  const { draft, itemsToSave, addedItemCount } = form;
  const groups = listReviewGroups(itemsToSave);
  const childNames = formatNameList(form.chosenChildren.map((child) => child.name));
  const summary = [formatItemCounts(itemsToSave), childNames].filter(Boolean).join(' for ');
  const isEmpty = itemsToSave.length === 0;

  return (
    <FlashList
      ref={listRef}
      data={groups}
      keyExtractor={(group) => group.items[0].id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          <DraftNotices form={form} />
          {addedItemCount > 0 && (
            <ListCard>
              <SwitchRow
                icon="image-multiple-outline"
                tone="success"
                title="Skip duplicates"
                subtitle={`You’ve added ${addedItemCount} of these before`}
                value={draft.skipsAddedItems}
                onValueChange={(skipsAddedItems) => form.updateDraft({ skipsAddedItems })}
              />
            </ListCard>
          )}
          <DestinationCard form={form} />
          <View testID="import-summary" style={[styles.summary, !isLargeText && styles.summaryRow]}>
            <View style={!isLargeText && styles.counts}>
              <AppText role="heading" variant="titleSmall">
                {isEmpty ? 'Nothing new' : formatMemoryCount(groups.length)}
              </AppText>
              <AppText variant="bodySmall" color="textSecondary">
                {isEmpty
                  ? 'Choose some others to import.'
                  : `${summary}. Tap one to change its day.`}
              </AppText>
            </View>
            {itemsToSave.length < MAX_ITEMS_PER_IMPORT && (
              <Button compact variant="tonal" icon="plus" label="Add more" onPress={onAddMore} />
            )}
          </View>
        </View>
      }
      renderItem={({ item: group }) => (
        <View style={styles.group}>
          <DayGroupCard form={form} group={group} />
        </View>
      )}
    />
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  summary: { gap: SPACING.md, marginTop: SPACING.xs },
  summaryRow: { flexDirection: 'row', alignItems: 'center' },
  counts: { flex: 1 },
  group: { paddingBottom: SPACING.md },
});

export default ImportReview;
