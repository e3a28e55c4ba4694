import { StyleSheet } from 'react-native';

import { RADIUS } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import Icon from './Icon';
import Touchable from './Touchable';

/** The round add button. Pass it to `Screen` as `floatingAction`, which positions it. */
const FloatingAddButton = ({ label, onPress }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="plus" size={28} color="onAccent" />
    </Touchable>
  );
};

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    button: {
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
      backgroundColor: colors.accent,
      ...shadows.accent,
    },
  });

export default FloatingAddButton;
