import { StyleSheet, View } from 'react-native';

import {
  COMPACT_FONT_SCALE,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  RADIUS,
} from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { formatDayLabel } from '../../utils/memoryLabels';
import AppText from '../AppText';
import Touchable from '../Touchable';

const getTextColor = ({ isSelected, hasMemories }) => {
  if (isSelected) {
    return 'onPrimary';
  }
  return hasMemories ? 'onAccentContainer' : 'textSecondary';
};

/** The `dayComponent` of the calendar. `marking` has `memoryCount` and `isSelected`. */
const CalendarDay = ({ date, state, marking, onPress }) => {
  const styles = useThemedStyles(createStyles);
  const { memoryCount = 0, isSelected = false } = marking ?? {};
  const hasMemories = memoryCount > 0;

  return (
    <Touchable
      aria-label={formatDayLabel(date.dateString, memoryCount)}
      aria-selected={isSelected}
      disabled={state === 'disabled'}
      onPress={() => onPress(date)}
      style={[styles.target, state === 'disabled' && styles.disabled]}
    >
      <View
        style={[
          styles.disc,
          state === 'today' && styles.today,
          hasMemories && styles.marked,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant={hasMemories ? 'bodyStrong' : 'body'}
          color={getTextColor({ isSelected, hasMemories })}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {date.day}
        </AppText>
        {hasMemories && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
      </View>
    </Touchable>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    target: {
      height: MIN_TOUCH_SIZE,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
    },
    disabled: { opacity: DISABLED_OPACITY },
    disc: {
      width: 39,
      height: 39,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
    },
    today: { borderWidth: 1.5, borderColor: colors.primary },
    marked: { backgroundColor: colors.accentContainer },
    selected: { backgroundColor: colors.primary },
    dot: {
      position: 'absolute',
      bottom: 4,
      width: 4,
      height: 4,
      borderRadius: RADIUS.round,
      backgroundColor: colors.onAccentContainer,
    },
    selectedDot: { backgroundColor: colors.onPrimary },
  });

export default CalendarDay;
