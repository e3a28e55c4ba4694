import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import AppText from '../AppText';
import LogoDisc from '../LogoDisc';

/**
 * The logo, the name and the tagline. A short window puts the logo beside the name, and gives the
 * tagline's space to the notice below when `hasNotice` is true.
 */
const BrandHeading = ({ hasNotice = false }) => {
  const isShortWindow = useIsShortWindow();

  return (
    <View style={[styles.heading, !isShortWindow && styles.spacious]}>
      <View style={[styles.lockup, isShortWindow && styles.inline]}>
        <LogoDisc size={isShortWindow ? 72 : 148} />
        <AppText role="heading" variant="display" allowFontScaling={false}>
          Dandle
        </AppText>
      </View>
      {!(isShortWindow && hasNotice) && (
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
