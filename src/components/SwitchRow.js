import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, RADIUS } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import ListRow from './ListRow';

const THUMB_TRAVEL = 18;
const TOGGLE_DURATION_MS = 150;

/** A `ListRow` that is one switch: a press anywhere on it toggles `value`. */
const SwitchRow = ({ value, onValueChange, compact, label, style, ...rowProps }) => {
  const styles = useThemedStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      label={label ?? rowProps.title}
      onPress={() => onValueChange(!value)}
      titleVariant={compact ? 'bodySmall' : 'bodyStrong'}
      style={[compact && styles.compact, style]}
      right={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
      {...rowProps}
    />
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    compact: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 0 },
    track: {
      width: 46,
      padding: 3,
      borderRadius: RADIUS.round,
      backgroundColor: colors.outlineStrong,
    },
    trackOn: { backgroundColor: colors.primary },
    thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: colors.surface },
  });

export default SwitchRow;
