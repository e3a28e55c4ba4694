import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useOpenTile } from '../../hooks/useOpenTile';
import { useToday } from '../../hooks/useToday';
import { formatAgePhrase } from '../../utils/ages';
import { formatAnniversary, formatTileLabel } from '../../utils/memoryLabels';
import AppText from '../AppText';
import Card from '../Card';
import MemoryThumbnail from '../media/MemoryThumbnail';
import RoundIconButton from '../RoundIconButton';
import Touchable from '../Touchable';

const THUMBNAIL_SIZE = 64;
const MAX_CAPTION_WIDTH = 172;

const OnThisDayCard = ({ child, tiles, onDismiss }) => {
  const today = useToday();
  const openTile = useOpenTile();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="keepsake" color="accent" style={styles.title}>
          On this day
        </AppText>
        <RoundIconButton
          variant="plain"
          icon="close"
          color="textSecondary"
          label="Hide On this day until tomorrow"
          onPress={onDismiss}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.memories}
      >
        {tiles.map((tile) => (
          <Touchable
            key={tile.id}
            aria-label={`${formatAnniversary(tile.taken_on, today)}: ${formatTileLabel(tile)}`}
            onPress={() => openTile(tile)}
            style={styles.memory}
          >
            <MemoryThumbnail media={tile.cover_media} size={THUMBNAIL_SIZE} />
            <View style={styles.caption}>
              <AppText variant="label">{formatAnniversary(tile.taken_on, today)}</AppText>
              <AppText variant="bodySmall" color="textSecondary">
                {formatAgePhrase(child, tile.taken_on)}
              </AppText>
              {Boolean(tile.story_excerpt) && (
                <AppText variant="keepsakeSmall" numberOfLines={1}>
                  {tile.story_excerpt}
                </AppText>
              )}
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
  memories: { gap: SPACING.xl, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  memory: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  caption: { maxWidth: MAX_CAPTION_WIDTH, gap: 2 },
});

export default OnThisDayCard;
