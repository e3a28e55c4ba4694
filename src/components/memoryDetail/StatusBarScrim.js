import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useOverlayHeaderHeight } from './OverlayHeader';

/** Darkens the top of a photo and lightens the status bar on it, unless a header covers both. */
const StatusBarScrim = ({ isCovered = false }) => {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const height = useOverlayHeaderHeight();

  return (
    <>
      {isFocused && !isCovered && <StatusBar style="light" />}
      <LinearGradient
        colors={[colors.backdrop, 'transparent']}
        style={[styles.scrim, { height }]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});

export default StatusBarScrim;
