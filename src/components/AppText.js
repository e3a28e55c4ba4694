import { Text } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../constants/theme';

/** Text in one of `TEXT_VARIANTS`. `color` is the name of a theme colour. */
const AppText = ({ variant = 'body', color = 'text', align, style, ...textProps }) => {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
};

export default AppText;
