import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { formatMonth } from '../../utils/dates';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const bindNumbersToUnits = (text) => text.replace(/(\d) /g, '$1\u00a0');

const MonthHeader = ({ month, age, onPress }) => {
  const title = (
    <AppText role="heading" variant="titleSmall" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {formatMonth(month)}
    </AppText>
  );

  return (
    <View style={styles.header}>
      {onPress ? (
        <Touchable
          aria-label={`${formatMonth(month)}, jump to another month`}
          onPress={() => onPress(month)}
          style={styles.button}
        >
          {title}
          <Icon name="chevron-down" size={20} color="textSecondary" />
        </Touchable>
      ) : (
        title
      )}
      <AppText
        variant="labelMedium"
        color="textSecondary"
        align="right"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.age}
      >
        {age && bindNumbersToUnits(age)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
  },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  age: { flex: 1 },
});

export default MonthHeader;
