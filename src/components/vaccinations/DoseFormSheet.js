import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useDevice } from '../../context/DeviceContext';
import { useToday } from '../../hooks/useToday';
import { useCreateDoseMutation, useUpdateDoseMutation } from '../../hooks/useVaccinations';
import { useReminderPermissionPrompt } from '../../hooks/useVaccineReminders';
import { createVaccineDoseSchema, getDoseFormValues } from '../../schemas/vaccineDoseSchema';
import FormDateField from '../FormDateField';
import FormSheet from '../FormSheet';
import FormTextField from '../FormTextField';
import SubmitButton from '../SubmitButton';
import RemindDaysField from './RemindDaysField';

/** Edits dose, or adds one when dose is undefined. */
const DoseFormSheet = ({ childId, dose, onDismiss }) => {
  const { haptics } = useDevice();
  const today = useToday();
  const promptForPermission = useReminderPermissionPrompt();
  const createMutation = useCreateDoseMutation(childId);
  const updateMutation = useUpdateDoseMutation(childId);
  const saveMutation = dose ? updateMutation : createMutation;
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useForm({
    defaultValues: getDoseFormValues(dose),
    resolver: zodResolver(createVaccineDoseSchema(today)),
  });

  const handleSaved = () => {
    haptics.playSuccess();
    promptForPermission();
    onDismiss();
  };

  // An edit sends only the changed fields, so that it keeps a co-parent's change to the others.
  const pickChanges = (values) =>
    Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));

  const handleSave = handleSubmit((values) =>
    saveMutation.mutate(dose ? { id: dose.id, ...pickChanges(values) } : values, {
      onSuccess: handleSaved,
    }),
  );

  return (
    <FormSheet
      visible
      title={dose ? 'Edit dose' : 'New dose'}
      isDirty={isDirty}
      onDismiss={onDismiss}
    >
      <FormTextField
        control={control}
        name="name"
        label="Vaccine"
        placeholder="For example, Flu"
        autoCorrect={false}
        autoComplete="off"
      />
      <FormDateField control={control} name="due_on" label="Due on" />
      {dose?.given_on ? (
        <FormDateField control={control} name="given_on" label="Given on" maximumDate={today} />
      ) : (
        <RemindDaysField control={control} />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="The clinic, a batch number, how it went"
        multiline
        inputStyle={styles.noteInput}
      />
      <SubmitButton label="Save" mutation={saveMutation} onPress={handleSave} />
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  noteInput: { minHeight: 68 },
});

export default DoseFormSheet;
