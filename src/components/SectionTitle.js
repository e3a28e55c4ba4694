import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import AppText from './AppText';

/** The heading above a card or a group of cards, with an optional `right` element. */
const SectionTitle = ({ children, right, style }) => (
  <View style={[styles.row, style]}>
    <AppText role="heading" variant="titleSmall" style={styles.title}>
      {children}
    </AppText>
    {right}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
  title: { flex: 1 },
});

export default SectionTitle;
