import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

const FADE_HEIGHT = 230;

/** The brand gradient: over the whole screen, or behind the header and fading out below it. */
const ScreenBackground = ({ isFullScreen }) => {
  const { colors, gradient } = useTheme();

  return (
    <View style={[styles.layer, isFullScreen ? styles.fullScreen : styles.header]}>
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[StyleSheet.absoluteFill, styles.gradient, !isFullScreen && styles.widened]}
      />
      {!isFullScreen && (
        <LinearGradient
          colors={[colors.backgroundTransparent, colors.background]}
          locations={[0.25, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  fullScreen: { bottom: 0 },
  header: { height: FADE_HEIGHT, overflow: 'hidden' },
  gradient: { opacity: 0.8 },
  // The strongest mint falls outside the header.
  widened: { right: '-22%' },
});

export default ScreenBackground;
