import { Fragment } from 'react';

import { VACCINE_STATUSES } from '../../constants/vaccineStatuses';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useToday } from '../../hooks/useToday';
import {
  findNextDose,
  formatDoseDate,
  groupDosesByAge,
  sortGivenLast,
} from '../../utils/vaccineDoses';
import Badge from '../Badge';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import Notice from '../Notice';
import SectionTitle from '../SectionTitle';
import NextDoseCard from './NextDoseCard';
import ReminderNotice from './ReminderNotice';

const DoseRow = ({ dose, today, onPress }) => {
  const { label, tone, icon } = VACCINE_STATUSES[dose.status];
  const isLargeText = useIsLargeText();
  const dateText = formatDoseDate(dose, today);

  return (
    <ListRow
      icon={isLargeText ? undefined : icon}
      tone={tone}
      title={dose.name}
      subtitle={dateText}
      label={`${dose.name}. ${label}. ${dateText}`}
      right={<Badge label={label} tone={tone} />}
      onPress={onPress}
    />
  );
};

const DoseOverview = ({ child, doses, onDosePress, onMarkGiven }) => {
  const today = useToday();
  const nextDose = findNextDose(doses);
  const groups = sortGivenLast(groupDosesByAge(doses, child));

  return (
    <>
      {nextDose ? (
        <>
          <NextDoseCard dose={nextDose} onMarkGiven={() => onMarkGiven(nextDose)} />
          <ReminderNotice />
        </>
      ) : (
        <Notice
          tone="success"
          icon="check-circle-outline"
          title="Nothing is due"
          message={`${child.name} has had every dose on this list.`}
        />
      )}
      {groups.map((group) => (
        <Fragment key={group.age}>
          <SectionTitle>{group.isComplete ? `${group.age} · all given` : group.age}</SectionTitle>
          <ListCard>
            {group.doses.map((dose) => (
              <DoseRow key={dose.id} dose={dose} today={today} onPress={() => onDosePress(dose)} />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
};

export default DoseOverview;
