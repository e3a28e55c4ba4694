import { StyleSheet, View } from 'react-native';

import { OFFLINE_MESSAGES } from '../constants/offlineMessages';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { useIsReconnecting } from '../hooks/useIsReconnecting';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';

const RECONNECTING_MESSAGE = 'Reconnecting to Dandle. Showing what’s saved on this phone.';

/** Shows `message` while the phone is offline, and its own text while only the server is. */
const OfflineBanner = ({ message = OFFLINE_MESSAGES.editing, style }) => {
  const styles = useThemedStyles(createStyles);
  const isOnline = useIsOnline();
  const isReconnecting = useIsReconnecting();

  if (isOnline && !isReconnecting) {
    return null;
  }

  return (
    <View accessible role="status" aria-live="polite" style={[styles.banner, style]}>
      <Icon name="cloud-off-outline" size={20} color="inverseOnSurface" />
      <AppText
        variant="labelMedium"
        color="inverseOnSurface"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {isOnline ? RECONNECTING_MESSAGE : message}
      </AppText>
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      marginHorizontal: SPACING.lg,
      marginVertical: SPACING.xs,
      paddingHorizontal: SPACING.md,
      paddingVertical: 10,
      borderRadius: RADIUS.control,
      backgroundColor: colors.inverseSurface,
    },
    message: { flex: 1 },
  });

export default OfflineBanner;
