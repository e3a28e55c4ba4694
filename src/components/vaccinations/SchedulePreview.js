import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../utils/dates';
import { groupDosesByAge } from '../../utils/vaccineDoses';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import CheckboxRow from '../CheckboxRow';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import Notice from '../Notice';
import SectionTitle from '../SectionTitle';

/** Lists a schedule's doses, with a checkbox on each new one that could already have been given. */
const SchedulePreview = ({ child, schedule, givenDoseNames, onGivenDoseNamesChange }) => {
  const today = useToday();
  const pastDoseNames = schedule.doses
    .filter((dose) => !dose.is_added && dose.due_on <= today)
    .map(({ name }) => name);
  const areAllGiven = pastDoseNames.every((name) => givenDoseNames.includes(name));

  const renderDose = ({ name, due_on: dueOn, note, is_added: isAdded }) => {
    const rowProps = {
      title: name,
      subtitle: [formatDate(dueOn), note].filter(Boolean).join('\n'),
    };
    if (!pastDoseNames.includes(name)) {
      return (
        <ListRow
          key={name}
          {...rowProps}
          right={isAdded && <Badge tone="neutral" label="Added" />}
        />
      );
    }
    const isGiven = givenDoseNames.includes(name);
    const otherNames = givenDoseNames.filter((givenName) => givenName !== name);
    return (
      <CheckboxRow
        key={name}
        {...rowProps}
        label={`${name} was given`}
        checked={isGiven}
        onPress={() => onGivenDoseNamesChange(isGiven ? otherNames : [...otherNames, name])}
      />
    );
  };

  return (
    <>
      <Card style={styles.summary}>
        <AppText variant="titleSmall">{schedule.title}</AppText>
        <AppText variant="bodySmall">
          {schedule.description} It’s a starting point: always follow your clinic’s schedule.
        </AppText>
      </Card>
      {pastDoseNames.length > 0 && (
        <Notice
          icon="checkbox-marked-outline"
          title={`Which has ${child.name} already had?`}
          message="Ticked doses are saved as given on their due date. Past doses left unticked will show as overdue."
          actionLabel={areAllGiven ? 'Untick all' : 'Tick all past doses'}
          onAction={() => onGivenDoseNamesChange(areAllGiven ? [] : pastDoseNames)}
        />
      )}
      {groupDosesByAge(schedule.doses, child).map((group) => (
        <Fragment key={group.age}>
          <SectionTitle>{group.age}</SectionTitle>
          <ListCard>{group.doses.map(renderDose)}</ListCard>
        </Fragment>
      ))}
      <AppText variant="caption" color="textSecondary" align="center">
        {`Seasonal, catch-up and risk-group doses aren’t included.\nSource: ${schedule.source} (${schedule.source_date})`}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
});

export default SchedulePreview;
