import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import AppText from './AppText';

/** The heading above a card or a group of cards. */
const SectionTitle = ({ children }) => (
  <AppText role="heading" variant="titleSmall" style={styles.title}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs, marginBottom: -SPACING.xs },
});

export default SectionTitle;
