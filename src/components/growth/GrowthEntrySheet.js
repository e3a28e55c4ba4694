import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  useCreateGrowthEntryMutation,
  useDeleteGrowthEntryMutation,
  useUpdateGrowthEntryMutation,
} from '../../hooks/useGrowth';
import { useToday } from '../../hooks/useToday';
import {
  createGrowthEntrySchema,
  getGrowthFormValues,
  pickGrowthChanges,
} from '../../schemas/growthEntrySchema';
import { formatDate } from '../../utils/dates';
import { formatEntryMeasurements } from '../../utils/growthLabels';
import Button from '../Button';
import FormDateField from '../FormDateField';
import FormSheet from '../FormSheet';
import MutationConfirmSheet from '../MutationConfirmSheet';
import SubmitButton from '../SubmitButton';
import MeasurementFields from './MeasurementFields';

/** Edits entry, or adds a measurement when entry is undefined. */
const GrowthEntrySheet = ({ child, entry, hasBirthEntry, unitSystem, onDismiss }) => {
  const { haptics } = useDevice();
  const today = useToday();
  const deletePrompt = useDisclosure();
  const createMutation = useCreateGrowthEntryMutation(child.id);
  const updateMutation = useUpdateGrowthEntryMutation(child.id, entry?.id);
  const saveMutation = entry ? updateMutation : createMutation;
  const deleteMutation = useDeleteGrowthEntryMutation(child.id);
  const {
    control,
    handleSubmit,
    setValue,
    trigger,
    formState: { isDirty, isSubmitted, dirtyFields },
  } = useForm({
    defaultValues: getGrowthFormValues(entry ?? { measured_on: today }, unitSystem),
    resolver: zodResolver(
      createGrowthEntrySchema({ unitSystem, birthDate: child.birth_date, today }),
    ),
  });
  const values = useWatch({ control });
  const isBirthDateOffered = !entry && !hasBirthEntry && values.measured_on !== child.birth_date;

  // An edit revalidates only its own field, but it can resolve another field's error too.
  useEffect(() => {
    if (isSubmitted) {
      trigger();
    }
  }, [isSubmitted, trigger, values]);

  const handleSaved = () => {
    haptics.playSuccess();
    onDismiss();
  };

  const handleSave = handleSubmit((fields) =>
    saveMutation.mutate(entry ? pickGrowthChanges(fields, dirtyFields) : fields, {
      onSuccess: handleSaved,
    }),
  );

  return (
    <>
      <FormSheet
        visible
        title={entry ? 'Edit measurement' : 'New measurement'}
        subtitle={`For ${child.name}`}
        isDirty={isDirty}
        onDismiss={onDismiss}
      >
        <MeasurementFields control={control} unitSystem={unitSystem} />
        <FormDateField
          control={control}
          name="measured_on"
          label="Measured on"
          minimumDate={child.birth_date}
          maximumDate={today}
        />
        {isBirthDateOffered && (
          <Button
            compact
            variant="text"
            label="Use the birth date"
            onPress={() => setValue('measured_on', child.birth_date)}
            style={styles.birthDateButton}
          />
        )}
        <SubmitButton label="Save" mutation={saveMutation} onPress={handleSave} />
        {entry && (
          <Button variant="dangerText" label="Delete measurement" onPress={deletePrompt.open} />
        )}
      </FormSheet>
      {entry && (
        <MutationConfirmSheet
          mutation={deleteMutation}
          variables={entry.id}
          visible={deletePrompt.visible}
          title="Delete this measurement?"
          message={`${formatEntryMeasurements(entry, unitSystem)} from ${formatDate(entry.measured_on)} will be removed from the charts for good.`}
          confirmLabel="Delete"
          onSuccess={onDismiss}
          onDismiss={deletePrompt.close}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  birthDateButton: {
    alignSelf: 'flex-start',
    marginVertical: -SPACING.sm,
    marginLeft: -SPACING.xs,
  },
});

export default GrowthEntrySheet;
