import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import ScreenBackground from '../ScreenBackground';

/**
 * Covers the tiles under a sticky header with the part of the screen's gradient that starts
 * `screenOffset` from the top. Screen readers use the header's own row in the list instead.
 */
const StickyHeaderBackground = ({ screenOffset, children }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View aria-hidden testID="sticky-month-header" style={styles.container}>
      <View style={{ top: -screenOffset }}>
        <ScreenBackground />
      </View>
      {children}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: { overflow: 'hidden', backgroundColor: colors.background },
  });

export default StickyHeaderBackground;
