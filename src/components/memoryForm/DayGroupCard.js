import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useToday } from '../../hooks/useToday';
import { formatItemCounts } from '../../utils/uploadMessages';
import Card from '../Card';
import DateField from '../DateField';
import ItemTile from './ItemTile';

const TileGap = () => <View style={styles.tileGap} />;

/**
 * The items of `form` that become one memory on `group.date`, or that need a date when it is null.
 * The row sets the date of them all, and a tile sets the date of one.
 */
const DayGroupCard = ({ form, group }) => {
  const { DatePicker } = useDevice();
  const today = useToday();
  const [pressedItem, setPressedItem] = useState(null);
  const itemCounts = formatItemCounts(group.items);

  const setCaptureDate = (items, capturedOn) => {
    setPressedItem(null);
    form.updateDraft({
      items: form.draft.items.map((item) =>
        items.includes(item) ? { ...item, capturedOn } : item,
      ),
    });
  };

  return (
    <Card style={styles.card}>
      <DateField
        variant="row"
        label={group.date ? 'Date' : 'Missing date'}
        value={group.date}
        maximumDate={today}
        hint={itemCounts}
        error={group.date ? undefined : `${itemCounts} with no date`}
        onChange={(date) => setCaptureDate(group.items, date)}
        style={styles.dateRow}
      />
      <FlashList
        horizontal
        data={group.items}
        keyExtractor={(item) => item.id}
        ItemSeparatorComponent={TileGap}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.items}
        renderItem={({ item, index }) => (
          <ItemTile
            item={item}
            index={index}
            onDatePress={setPressedItem}
            onRemove={form.removeItem}
            style={styles.tile}
          />
        )}
      />
      <DatePicker
        visible={pressedItem !== null}
        title="Date of this one"
        value={group.date ?? today}
        maximumDate={today}
        onConfirm={(date) => setCaptureDate([pressedItem], date)}
        onDismiss={() => setPressedItem(null)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: SPACING.xs },
  dateRow: { paddingHorizontal: SPACING.lg },
  tileGap: { width: SPACING.sm },
  items: { paddingHorizontal: SPACING.lg },
  tile: { width: 88, height: 88 },
});

export default DayGroupCard;
