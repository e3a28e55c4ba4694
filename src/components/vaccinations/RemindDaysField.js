import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { MAX_REMIND_DAYS } from '../../schemas/vaccineDoseSchema';
import { formatRemindDays } from '../../utils/vaccineDoses';
import AppText from '../AppText';
import FieldFrame from '../FieldFrame';
import RoundIconButton from '../RoundIconButton';

const RemindDaysField = ({ control }) => {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'remind_days_before' });

  return (
    <FieldFrame label="Reminder at 09:00">
      <AppText accessibilityLiveRegion="polite" style={styles.value}>
        {formatRemindDays(value)}
      </AppText>
      <RoundIconButton
        variant="plain"
        color="primary"
        icon="minus"
        label="Remind me a day later"
        disabled={value === 0}
        onPress={() => onChange(value - 1)}
      />
      <RoundIconButton
        variant="plain"
        color="primary"
        icon="plus"
        label="Remind me a day earlier"
        disabled={value === MAX_REMIND_DAYS}
        onPress={() => onChange(value + 1)}
        style={styles.lastButton}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  value: { flex: 1, paddingHorizontal: SPACING.lg },
  lastButton: { marginRight: SPACING.xs },
});

export default RemindDaysField;
