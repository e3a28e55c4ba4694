import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE, SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import AppText from '../AppText';
import RoundIconButton from '../RoundIconButton';

const BAR_HEIGHT = 60;

export const useOverlayHeaderHeight = () => useSafeAreaInsets().top + BAR_HEIGHT;

/** Header buttons that float over a hero. With `isOpaque` they sit on a bar that shows `title`. */
const OverlayHeader = ({ right, title, isOpaque = false }) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const height = useOverlayHeaderHeight();

  return (
    <View
      style={[
        styles.header,
        isOpaque && styles.opaque,
        { height, paddingTop: height - BAR_HEIGHT },
      ]}
    >
      <RoundIconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        {isOpaque && (
          <AppText
            variant="titleSmall"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      {right}
    </View>
  );
};

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    header: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      zIndex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: 14,
      pointerEvents: 'box-none',
    },
    opaque: { backgroundColor: colors.surface, pointerEvents: 'auto', ...shadows.card },
    title: { flex: 1 },
  });

export default OverlayHeader;
