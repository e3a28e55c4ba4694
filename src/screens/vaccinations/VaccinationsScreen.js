import { useState } from 'react';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ChildSwitcherButton from '../../components/ChildSwitcherButton';
import EmptyState from '../../components/EmptyState';
import FloatingAddButton from '../../components/FloatingAddButton';
import HeadlineCardSkeleton from '../../components/health/HeadlineCardSkeleton';
import ParentsOnlyBoundary from '../../components/health/ParentsOnlyBoundary';
import ListSkeleton from '../../components/ListSkeleton';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import DoseOverview from '../../components/vaccinations/DoseOverview';
import DoseSheets from '../../components/vaccinations/DoseSheets';
import { RADIUS } from '../../constants/theme';
import { useVaccineDosesQuery } from '../../hooks/useVaccinations';

const TITLE = 'Vaccinations';

const VaccinationsSkeleton = () => (
  <>
    <HeadlineCardSkeleton>
      <Skeleton height={52} radius={RADIUS.round} />
    </HeadlineCardSkeleton>
    <ListSkeleton rowCount={4} />
  </>
);

const NoDoses = ({ child, onAdd, onOpenSchedule }) =>
  child.birth_date ? (
    <EmptyState
      illustration="vaccinations"
      title="No doses yet"
      message={`Start from the UK, US or WHO schedule, dated from ${child.name}’s birthday.`}
      actionLabel="Start from a schedule"
      onAction={onOpenSchedule}
    >
      <Button variant="text" label="Add a dose" onPress={onAdd} />
    </EmptyState>
  ) : (
    <EmptyState
      illustration="vaccinations"
      title="No doses yet"
      message="Schedules count from the birth date. Until then, you can add doses one at a time."
      actionLabel="Add a dose"
      onAction={onAdd}
    />
  );

const ChildVaccinations = ({ child, onOpenSchedule }) => {
  const dosesQuery = useVaccineDosesQuery(child.id);
  const [sheet, setSheet] = useState(null);

  const handleAdd = () => setSheet({ name: 'form' });

  return (
    <Screen
      title={TITLE}
      headerRight={<ChildSwitcherButton parentsOnly />}
      onRefresh={dosesQuery.refetch}
      floatingAction={
        dosesQuery.data?.length > 0 && <FloatingAddButton label="Add a dose" onPress={handleAdd} />
      }
    >
      <QueryBoundary query={dosesQuery} skeleton={<VaccinationsSkeleton />}>
        {(doses) =>
          doses.length > 0 ? (
            <>
              <DoseOverview
                child={child}
                doses={doses}
                onDosePress={(dose) => setSheet({ name: 'menu', dose })}
                onMarkGiven={(dose) => setSheet({ name: 'markGiven', dose })}
              />
              {child.birth_date && (
                <Button variant="text" label="Add doses from a schedule" onPress={onOpenSchedule} />
              )}
              <AppText variant="caption" color="textSecondary" align="center">
                Always follow your clinic’s schedule.
              </AppText>
            </>
          ) : (
            <NoDoses child={child} onAdd={handleAdd} onOpenSchedule={onOpenSchedule} />
          )
        }
      </QueryBoundary>
      <DoseSheets childId={child.id} sheet={sheet} onChange={setSheet} />
    </Screen>
  );
};

const VaccinationsScreen = ({ navigation }) => (
  <ParentsOnlyBoundary title={TITLE}>
    {(child) => (
      <ChildVaccinations
        key={child.id}
        child={child}
        onOpenSchedule={() => navigation.navigate('VaccineSchedule', { childId: child.id })}
      />
    )}
  </ParentsOnlyBoundary>
);

export default VaccinationsScreen;
