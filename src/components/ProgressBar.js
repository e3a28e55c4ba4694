import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../constants/theme';

/** A thin bar filled to `progress`, from 0 to 1. `trackColor` names a theme colour. */
const ProgressBar = ({ progress, label, tone = 'accent', trackColor }) => {
  const { colors, tones } = useTheme();
  const { foreground, background } = tones[tone];
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors[trackColor] ?? background }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: foreground }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: RADIUS.round },
  fill: { height: '100%', borderRadius: RADIUS.round },
});

export default ProgressBar;
