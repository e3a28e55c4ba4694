import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../utils/dates';
import { groupDosesByAge } from '../../utils/vaccineDoses';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import Notice from '../Notice';
import SectionTitle from '../SectionTitle';

const getCheckboxProps = (dose, isGiven, onPress) => ({
  role: 'checkbox',
  'aria-checked': isGiven,
  label: `${dose.name} was given`,
  onPress,
  right: (
    <Icon
      name={isGiven ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={isGiven ? 'success' : 'outlineStrong'}
      size={28}
    />
  ),
});

/** Lists a schedule's doses, with a checkbox on each new one that could already have been given. */
const SchedulePreview = ({ child, schedule, givenDoseNames, onGivenDoseNamesChange }) => {
  const today = useToday();
  const pastDoseNames = schedule.doses
    .filter((dose) => !dose.is_added && dose.due_on <= today)
    .map(({ name }) => name);
  const areAllGiven = pastDoseNames.every((name) => givenDoseNames.includes(name));

  const getRowProps = (dose) => {
    if (dose.is_added) return { right: <Badge tone="neutral" label="Added" /> };
    if (!pastDoseNames.includes(dose.name)) return {};
    const isGiven = givenDoseNames.includes(dose.name);
    const otherNames = givenDoseNames.filter((name) => name !== dose.name);
    return getCheckboxProps(dose, isGiven, () =>
      onGivenDoseNamesChange(isGiven ? otherNames : [...otherNames, dose.name]),
    );
  };

  return (
    <>
      <Card style={styles.summary}>
        <AppText variant="titleSmall">{schedule.title}</AppText>
        <AppText variant="bodySmall">
          {schedule.description} It’s a starting point: always follow your clinic’s schedule.
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {`Source: ${schedule.source} (${schedule.source_date})`}
        </AppText>
      </Card>
      {pastDoseNames.length > 0 && (
        <Notice
          icon="checkbox-marked-outline"
          title={`Which has ${child.name} already had?`}
          message="Ticked doses are saved as given on their due date. You can change the dates later."
          actionLabel={areAllGiven ? 'Untick all' : 'Tick all past doses'}
          onAction={() => onGivenDoseNamesChange(areAllGiven ? [] : pastDoseNames)}
        />
      )}
      {groupDosesByAge(schedule.doses, child).map((group) => (
        <Fragment key={group.age}>
          <SectionTitle>{group.age}</SectionTitle>
          <ListCard>
            {group.doses.map((dose) => (
              <ListRow
                key={dose.name}
                title={dose.name}
                subtitle={[formatDate(dose.due_on), dose.note].filter(Boolean).join('\n')}
                {...getRowProps(dose)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <AppText variant="caption" color="textSecondary" align="center">
        Seasonal, catch-up and risk-group doses aren’t included.
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
});

export default SchedulePreview;
