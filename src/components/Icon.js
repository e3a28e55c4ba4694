import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

/** A decorative icon, hidden from screen readers. `color` is the name of a theme colour. */
const Icon = ({ name, size = 24, color = 'text', style }) => {
  const { colors } = useTheme();

  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
};

export default Icon;
