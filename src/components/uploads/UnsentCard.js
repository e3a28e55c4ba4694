import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSaveToPhone } from '../../hooks/useSaveToPhone';
import { showToast } from '../../stores/toastStore';
import { showStorageErrorToast } from '../../uploads/showStorageErrorToast';
import { formatItemCounts } from '../../utils/uploadMessages';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import IconTile from '../IconTile';
import MenuButton from '../MenuButton';
import DiscardSheet from './DiscardSheet';
import ItemThumbnail from './ItemThumbnail';

const COVER_SIZE = 68;

/** A draft or a queue entry, with a menu that takes its content out of the app or discards it. */
const UnsentCard = ({
  title,
  childName,
  badge,
  story,
  items,
  discardTitle,
  onEdit,
  onDiscard,
  children,
}) => {
  const { clipboard } = useDevice();
  const { saveToPhone } = useSaveToPhone();
  const discardSheet = useDisclosure();
  const subtitle = [childName, formatItemCounts(items) || story].filter(Boolean).join(' · ');

  const handleCopyStory = async () => {
    await clipboard.copyText(story);
    showToast('Text copied');
  };

  const options = [
    onEdit && { label: 'Edit memory', icon: 'pencil-outline', onPress: onEdit },
    items.length > 0 && {
      label: 'Save to phone',
      icon: 'tray-arrow-down',
      onPress: () => saveToPhone(items),
    },
    Boolean(story) && {
      label: 'Copy the text',
      icon: 'content-copy',
      tone: 'note',
      onPress: handleCopyStory,
    },
    { label: 'Discard…', icon: 'trash-can-outline', destructive: true, onPress: discardSheet.open },
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {items.length > 0 ? (
          <ItemThumbnail item={items[0]} showDuration={false} style={styles.cover} />
        ) : (
          <IconTile icon="format-quote-open" tone="note" size={COVER_SIZE} />
        )}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="bodySmall" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
          <Badge {...badge} style={styles.badge} />
        </View>
        <MenuButton
          variant="plain"
          label={`Options for ${title}`}
          title={title}
          options={options}
          style={styles.menuButton}
        />
      </View>
      {children}
      <DiscardSheet
        visible={discardSheet.visible}
        onDismiss={discardSheet.close}
        title={discardTitle}
        onDiscard={() => onDiscard().catch(showStorageErrorToast)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  cover: { width: COVER_SIZE, height: COVER_SIZE },
  text: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: SPACING.xs },
  menuButton: { marginHorizontal: -SPACING.sm },
});

export default UnsentCard;
