import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { HERO_OVERLAP } from './heroLayout';

/** The surface below a memory's hero. */
const DetailCard = ({ children }) => {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.card}>{children}</View>;
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      gap: SPACING.md,
      marginTop: -HERO_OVERLAP,
      padding: 20,
      borderTopLeftRadius: HERO_OVERLAP,
      borderTopRightRadius: HERO_OVERLAP,
      backgroundColor: colors.surface,
    },
  });

export default DetailCard;
