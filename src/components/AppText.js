import { Text } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE, TEXT_VARIANTS } from '../constants/theme';

const getMaxFontScale = ({ fontSize }) =>
  Math.max(1, Math.min(MAX_SCALED_FONT_SIZE / fontSize, MAX_FONT_SCALE));

/** Text in one of `TEXT_VARIANTS`. `color` is the name of a theme colour. */
const AppText = ({ variant = 'body', color = 'text', align, style, ...textProps }) => {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(TEXT_VARIANTS[variant])}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
};

export default AppText;
