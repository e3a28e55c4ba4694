import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import AppText from '../AppText';
import LogoDisc from '../LogoDisc';

/**
 * The logo, the name and the tagline. The logo goes beside the name in a short window, and when
 * `hasNotice` is true, which also gives the tagline's space to the notice below.
 */
const BrandHeading = ({ hasNotice = false }) => {
  const isCompact = useIsShortWindow() || hasNotice;

  return (
    <View style={[styles.heading, !isCompact && styles.spacious]}>
      <View style={[styles.lockup, isCompact && styles.inline]}>
        <LogoDisc size={isCompact ? 72 : 148} />
        <AppText role="heading" variant="display" allowFontScaling={false}>
          Dandle
        </AppText>
      </View>
      {!hasNotice && (
        <AppText variant="bodyMedium" align="center" style={styles.tagline}>
          Every little moment, kept for the people who love them most.
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.xs },
  spacious: { marginBottom: SPACING.lg },
  lockup: { alignItems: 'center', gap: SPACING.lg },
  inline: { flexDirection: 'row', gap: SPACING.md, marginBottom: SPACING.xs },
  tagline: { maxWidth: 270 },
});

export default BrandHeading;
