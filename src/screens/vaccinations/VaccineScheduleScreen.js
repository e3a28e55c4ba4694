import { useState } from 'react';

import ListSkeleton from '../../components/ListSkeleton';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import SubmitButton from '../../components/SubmitButton';
import SchedulePreview from '../../components/vaccinations/SchedulePreview';
import { useDevice } from '../../context/DeviceContext';
import { useChild } from '../../hooks/useChildren';
import { useApplyScheduleMutation, useVaccineSchedulesQuery } from '../../hooks/useVaccinations';
import { useReminderPermissionPrompt } from '../../hooks/useVaccineReminders';
import { formatCount } from '../../utils/counts';

const SCHEDULE_OPTIONS = [
  { value: 'uk', label: 'UK' },
  { value: 'us', label: 'US' },
  { value: 'who', label: 'WHO' },
];
const SCHEDULE_IDS_BY_REGION = { GB: 'uk', US: 'us' };

const VaccineScheduleScreen = ({ navigation, route }) => {
  const { childId } = route.params;
  const { haptics, locale } = useDevice();
  const child = useChild(childId);
  const schedulesQuery = useVaccineSchedulesQuery(childId);
  const applyMutation = useApplyScheduleMutation(childId);
  const promptForPermission = useReminderPermissionPrompt();
  const [selection, setSelection] = useState(() => ({
    scheduleId: SCHEDULE_IDS_BY_REGION[locale.getRegionCode()] ?? 'who',
    givenDoseNames: [],
  }));
  const schedule = schedulesQuery.data?.find(({ id }) => id === selection.scheduleId);
  const newDoseCount = schedule?.doses.filter((dose) => !dose.is_added).length;

  const handleApplied = () => {
    haptics.playSuccess();
    promptForPermission();
    navigation.goBack();
  };

  const footer = schedule && (
    <SubmitButton
      label={newDoseCount > 0 ? `Add ${formatCount(newDoseCount, 'dose')}` : 'All doses added'}
      disabled={newDoseCount === 0}
      mutation={applyMutation}
      onPress={() => applyMutation.mutate(selection, { onSuccess: handleApplied })}
    />
  );

  return (
    <Screen title="Start from a schedule" leading="close" footer={footer}>
      <SegmentedControl
        label="Schedule"
        options={SCHEDULE_OPTIONS}
        value={selection.scheduleId}
        onChange={(scheduleId) => setSelection({ scheduleId, givenDoseNames: [] })}
      />
      <QueryBoundary query={schedulesQuery} skeleton={<ListSkeleton rowCount={6} />}>
        {() => (
          <SchedulePreview
            child={child}
            schedule={schedule}
            givenDoseNames={selection.givenDoseNames}
            onGivenDoseNamesChange={(givenDoseNames) =>
              setSelection({ ...selection, givenDoseNames })
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default VaccineScheduleScreen;
