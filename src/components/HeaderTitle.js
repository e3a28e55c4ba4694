import { COMPACT_FONT_SCALE } from '../constants/theme';
import AppText from './AppText';

/** A title above a subtitle, for the `headerLeft` of a Screen. */
const HeaderTitle = ({ title, subtitle }) => (
  <>
    <AppText
      role="heading"
      variant="titleSmall"
      numberOfLines={2}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {title}
    </AppText>
    <AppText variant="labelMedium" numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {subtitle}
    </AppText>
  </>
);

export default HeaderTitle;
