import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { VACCINE_STATUSES } from '../../constants/vaccineStatuses';
import { useDevice } from '../../context/DeviceContext';
import { useToday } from '../../hooks/useToday';
import { useReminderTime } from '../../hooks/useVaccineReminders';
import { formatDoseDate, formatReminderTime } from '../../utils/vaccineDoses';
import AppText from '../AppText';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';

const NextDoseCard = ({ dose, onMarkGiven }) => {
  const timeZone = useDevice().locale.getTimeZone();
  const today = useToday();
  const fireTime = useReminderTime(dose);
  const { label, tone } = VACCINE_STATUSES[dose.status];
  const reminderText = formatReminderTime({ fireTime, dueOn: dose.due_on, timeZone });

  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="labelMedium" color="textSecondary">
          Next dose
        </AppText>
        <Badge label={label} tone={tone} />
      </View>
      <AppText variant="title">{dose.name}</AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {formatDoseDate(dose, today)}
        {reminderText && (
          <>
            {' · '}
            <Icon name="bell-outline" size={14} color="textSecondary" /> {reminderText}
          </>
        )}
      </AppText>
      <Button label="Mark as given" onPress={onMarkGiven} style={styles.button} />
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  button: { marginTop: SPACING.md },
});

export default NextDoseCard;
