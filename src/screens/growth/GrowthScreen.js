import { useState } from 'react';

import ChildSwitcherButton from '../../components/ChildSwitcherButton';
import EmptyState from '../../components/EmptyState';
import FloatingAddButton from '../../components/FloatingAddButton';
import GrowthEntrySheet from '../../components/growth/GrowthEntrySheet';
import GrowthOverview from '../../components/growth/GrowthOverview';
import HeadlineCardSkeleton from '../../components/health/HeadlineCardSkeleton';
import ParentsOnlyBoundary from '../../components/health/ParentsOnlyBoundary';
import ListSkeleton from '../../components/ListSkeleton';
import QueryBoundary from '../../components/QueryBoundary';
import QueryErrorNotice from '../../components/QueryErrorNotice';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import { refreshGrowth, useGrowthCurvesQuery, useGrowthEntriesQuery } from '../../hooks/useGrowth';
import { useCurrentUser } from '../../hooks/useUser';

const TITLE = 'Growth';

const GrowthSkeleton = () => (
  <>
    <HeadlineCardSkeleton>
      <Skeleton height={240} />
    </HeadlineCardSkeleton>
    <ListSkeleton />
  </>
);

const BeforeBirth = ({ child, onEditChild }) => (
  <Screen title={TITLE} headerRight={<ChildSwitcherButton parentsOnly />}>
    <EmptyState
      illustration="growth"
      title="Growth starts at birth"
      message={`Once ${child.name} has a birth date, you can chart weight and height here.`}
      actionLabel="Add the birth date"
      onAction={onEditChild}
    />
  </Screen>
);

const ChildGrowth = ({ child, onEditChild }) => {
  const unitSystem = useCurrentUser().unit_system;
  const entriesQuery = useGrowthEntriesQuery(child.id);
  const curvesQuery = useGrowthCurvesQuery(child.id);
  const [form, setForm] = useState(null);
  const hasEntries = entriesQuery.data?.length > 0;

  const handleAdd = () => setForm({ entry: undefined });

  return (
    <Screen
      title={TITLE}
      headerRight={<ChildSwitcherButton parentsOnly />}
      onRefresh={() => refreshGrowth(child.id)}
      floatingAction={
        hasEntries && <FloatingAddButton label="Add a measurement" onPress={handleAdd} />
      }
    >
      {hasEntries && curvesQuery.isLoadingError && (
        <QueryErrorNotice error={curvesQuery.error} onRetry={curvesQuery.refetch} />
      )}
      <QueryBoundary query={entriesQuery} skeleton={<GrowthSkeleton />}>
        {(entries) =>
          entries.length > 0 ? (
            <GrowthOverview
              child={child}
              entries={entries}
              curves={curvesQuery.data}
              unitSystem={unitSystem}
              onEntryPress={(entry) => setForm({ entry })}
              onEditChild={onEditChild}
            />
          ) : (
            <EmptyState
              illustration="growth"
              title="No measurements yet"
              message={`Start with ${child.name}’s birth weight, or the latest one from the clinic.`}
              actionLabel="Add a measurement"
              onAction={handleAdd}
            />
          )
        }
      </QueryBoundary>
      {form && (
        <GrowthEntrySheet
          child={child}
          entry={form.entry}
          hasBirthEntry={entriesQuery.data?.some((entry) => entry.measured_on === child.birth_date)}
          unitSystem={unitSystem}
          onDismiss={() => setForm(null)}
        />
      )}
    </Screen>
  );
};

const GrowthScreen = ({ navigation }) => (
  <ParentsOnlyBoundary title={TITLE}>
    {(child) => {
      const Content = child.birth_date ? ChildGrowth : BeforeBirth;
      const handleEditChild = () =>
        navigation.navigate('EditChild', { childId: child.id, isBorn: true });
      return <Content key={child.id} child={child} onEditChild={handleEditChild} />;
    }}
  </ParentsOnlyBoundary>
);

export default GrowthScreen;
