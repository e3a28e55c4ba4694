import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { dismissBirthPrompt, useIsBirthPromptDismissed } from '../../stores/birthPromptStore';
import { countDaysBetween } from '../../utils/dates';
import Card from '../Card';
import ListRow from '../ListRow';
import RoundIconButton from '../RoundIconButton';

/** Week 37 starts this many days before the due date. */
const FULL_TERM_DAYS_BEFORE_DUE = 21;

const isFullTerm = (child, today) =>
  child.birth_date === null && countDaysBetween(today, child.due_date) <= FULL_TERM_DAYS_BEFORE_DUE;

/** Links a parent to the birth date field from week 37, until it is set or this is dismissed. */
const BirthPrompt = ({ child }) => {
  const navigation = useNavigation();
  const today = useToday();
  const isDismissed = useIsBirthPromptDismissed(child);

  if (isDismissed || child.role !== 'parent' || !isFullTerm(child, today)) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        icon="baby-face-outline"
        tone="accent"
        title="Has your baby arrived?"
        subtitle="Add the name and birthday"
        showChevron={false}
        onPress={() => navigation.navigate('EditChild', { childId: child.id, isBorn: true })}
        style={styles.row}
      />
      <RoundIconButton
        variant="plain"
        icon="close"
        color="textSecondary"
        label="Don’t ask again"
        onPress={() => dismissBirthPrompt(child)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    padding: 0,
    paddingLeft: 10,
    paddingRight: SPACING.xs,
  },
  row: { flex: 1 },
});

export default BirthPrompt;
