import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import AppText from '../AppText';
import Icon from '../Icon';
import { useOverlayHeaderHeight } from './OverlayHeader';
import { HERO_OVERLAP, useHeroSize } from './heroLayout';

const MAX_SHORT_STORY_LENGTH = 140;

const NoteHero = ({ story }) => {
  const styles = useThemedStyles(createStyles);
  const { height } = useHeroSize();
  const headerHeight = useOverlayHeaderHeight();
  const isShort = story.length <= MAX_SHORT_STORY_LENGTH;

  return (
    <View style={[styles.hero, { minHeight: height, paddingTop: headerHeight }]}>
      <Icon name="format-quote-open" size={44} color="note" style={styles.quoteMark} />
      <AppText selectable variant="keepsake" style={isShort && styles.shortStory}>
        {story}
      </AppText>
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    hero: {
      justifyContent: 'center',
      paddingHorizontal: SPACING.xxl,
      paddingBottom: HERO_OVERLAP + SPACING.xxl,
      backgroundColor: colors.noteContainer,
    },
    quoteMark: { marginLeft: -SPACING.sm },
    shortStory: { fontSize: 26, lineHeight: 36 },
  });

export default NoteHero;
