import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import Logo from './Logo';

/** The logo on a disc, centred, for use on the gradient. */
const LogoDisc = ({ size = 148 }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Logo size={size * 0.68} />
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    disc: {
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
      backgroundColor: colors.surface,
    },
  });

export default LogoDisc;
