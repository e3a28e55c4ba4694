import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';

/** The tilted white border of an instant print. `compact` is thinner and has no tape. */
const PhotoFrame = ({ tiltDegrees, compact = false, children }) => {
  const styles = useThemedStyles(createStyles);
  const tilt = { transform: [{ rotate: `${tiltDegrees}deg` }] };

  return (
    <View style={[styles.frame, compact ? styles.compact : styles.regular, tilt]}>
      {children}
      {!compact && <View style={styles.tape} />}
    </View>
  );
};

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    frame: { alignSelf: 'center', backgroundColor: colors.photoFrame, ...shadows.raised },
    regular: { marginTop: 14, marginBottom: 10, padding: 10, paddingBottom: 30 },
    compact: { padding: 6, paddingBottom: 18 },
    tape: {
      position: 'absolute',
      top: -11,
      alignSelf: 'center',
      width: '40%',
      height: 24,
      backgroundColor: colors.tape,
      transform: [{ rotate: '-5deg' }],
    },
  });

export default PhotoFrame;
