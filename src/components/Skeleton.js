import { useEffect } from 'react';
import { useTheme } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS } from '../constants/theme';

const PULSE_DURATION_MS = 800;

/** A pulsing block in the shape of loading content. Reanimated stops it under reduced motion. */
const Skeleton = ({ width, height, radius = RADIUS.control, style }) => {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.skeleton },
        style,
        pulse,
      ]}
    />
  );
};

export default Skeleton;
