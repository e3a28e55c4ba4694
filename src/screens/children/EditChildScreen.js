import { useWatch } from 'react-hook-form';

import Button from '../../components/Button';
import ChildDateFields from '../../components/children/ChildDateFields';
import ChildNameField from '../../components/children/ChildNameField';
import ChildPhotoButton from '../../components/children/ChildPhotoButton';
import ChildSexField from '../../components/children/ChildSexField';
import EditFormScreen from '../../components/EditFormScreen';
import Notice from '../../components/Notice';
import SectionTitle from '../../components/SectionTitle';
import { useSetChildPhotoMutation } from '../../hooks/useChildPhoto';
import { useChild, useUpdateChildMutation } from '../../hooks/useChildren';
import { useEditForm } from '../../hooks/useEditForm';
import { childSchema, getChildFormValues } from '../../schemas/childSchema';
import { formatDate } from '../../utils/dates';

const EditChildScreen = ({ navigation, route }) => {
  const { childId, isBorn } = route.params;
  const child = useChild(childId);
  const photoMutation = useSetChildPhotoMutation();
  const form = useEditForm({
    schema: childSchema,
    // Untouched fields follow the server, so that saving does not undo a co-parent's edit.
    values: { ...getChildFormValues(child), ...(isBorn && { isBorn }) },
    resetOptions: { keepDirtyValues: true },
    mutation: useUpdateChildMutation(childId),
    successMessage: 'The details are saved.',
  });
  const isBornSelected = useWatch({ control: form.control, name: 'isBorn' });

  return (
    <EditFormScreen title={`${child.name}’s details`} form={form}>
      <ChildPhotoButton
        child={child}
        localUri={photoMutation.isPending ? photoMutation.variables.uri : null}
        size={112}
        isSaving={photoMutation.isPending}
        onPick={(uri) => photoMutation.mutate({ childId, uri })}
        onRemove={() => photoMutation.mutate({ childId, uri: null })}
      />
      <ChildNameField control={form.control} returnKeyType="done" />
      <SectionTitle>Arrival</SectionTitle>
      <ChildDateFields control={form.control} />
      {child.birth_date !== null && !isBornSelected && (
        <Notice
          tone="warning"
          message={`Saving will remove ${child.name}’s date of birth, ${formatDate(child.birth_date)}. For a new baby, tap the name on Home and add a child.`}
        />
      )}
      <SectionTitle>Girl or boy</SectionTitle>
      <ChildSexField control={form.control} />
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label={`Delete ${child.name}’s album`}
        onPress={() => navigation.navigate('DeleteChild', { childId })}
      />
    </EditFormScreen>
  );
};

export default EditChildScreen;
