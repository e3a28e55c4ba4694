import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../constants/theme';
import Icon from './Icon';

/** An icon on a rounded square, tinted by `tone`. */
const IconTile = ({ icon, tone = 'primary', size = 44 }) => {
  const { foreground, background } = useTheme().tones[tone];

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} style={{ color: foreground }} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});

export default IconTile;
