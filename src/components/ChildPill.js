import { StyleSheet, useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppText from './AppText';
import ChildAvatar from './ChildAvatar';
import Icon from './Icon';
import Touchable from './Touchable';

const MAX_WINDOW_FRACTION = 0.34;

/** A header button with a child's photo and name (or `text`), which opens a choice of children. */
const ChildPill = ({ child, text = child.name, label, onPress }) => {
  const styles = useThemedStyles(createStyles);
  const { width } = useWindowDimensions();
  // A narrow header needs the space for its title, and the avatar identifies the child.
  const isTextHidden = useIsNarrowWindow() && text === child.name;

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.pill, { maxWidth: width * MAX_WINDOW_FRACTION }]}
    >
      <ChildAvatar child={child} size={32} />
      {!isTextHidden && (
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {text}
        </AppText>
      )}
      <Icon name="chevron-down" size={20} />
    </Touchable>
  );
};

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    pill: {
      height: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: 6,
      borderRadius: RADIUS.round,
      backgroundColor: colors.surface,
      ...shadows.card,
    },
    name: { flexShrink: 1, marginLeft: 6, marginRight: SPACING.xs },
  });

export default ChildPill;
