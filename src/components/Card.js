import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import Touchable from './Touchable';

/** A rounded surface. With `onPress` it is a button that screen readers name by `label`. */
const Card = ({ onPress, label, style, ...viewProps }) => {
  const styles = useThemedStyles(createStyles);

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={[styles.card, style]} {...viewProps} />
  ) : (
    <View style={[styles.card, style]} {...viewProps} />
  );
};

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    card: {
      padding: SPACING.lg,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
      ...shadows.card,
    },
  });

export default Card;
