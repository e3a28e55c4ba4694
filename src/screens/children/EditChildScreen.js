import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import Button from '../../components/Button';
import ChildDateFields from '../../components/children/ChildDateFields';
import ChildNameField from '../../components/children/ChildNameField';
import ChildPhotoButton from '../../components/children/ChildPhotoButton';
import ChildSexField from '../../components/children/ChildSexField';
import ConfirmSheet from '../../components/ConfirmSheet';
import ErrorNotice from '../../components/ErrorNotice';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { useDevice } from '../../context/DeviceContext';
import { useSetChildPhotoMutation } from '../../hooks/useChildPhoto';
import { useChild, useUpdateChildMutation } from '../../hooks/useChildren';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { childSchema, getChildFormValues } from '../../schemas/childSchema';

const EditChildScreen = ({ navigation, route }) => {
  const { childId } = route.params;
  const { haptics } = useDevice();
  const child = useChild(childId);
  // `values` keeps the untouched fields current, so that saving cannot undo a co-parent's edit.
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(childSchema),
    values: getChildFormValues(child),
    resetOptions: { keepDirtyValues: true },
  });
  const updateMutation = useUpdateChildMutation(childId);
  const photoMutation = useSetChildPhotoMutation();
  const guard = useUnsavedChangesGuard(Object.keys(formState.dirtyFields).length > 0);

  const handleSaved = () => {
    haptics.playSuccess();
    guard.allowLeaving();
    navigation.goBack();
  };

  const handleSave = handleSubmit((changes) =>
    updateMutation.mutate(changes, { onSuccess: handleSaved }),
  );

  return (
    <Screen
      title="Child’s details"
      footer={
        <>
          <ErrorNotice error={updateMutation.error} />
          <Button label="Save" loading={updateMutation.isPending} onPress={handleSave} />
        </>
      }
    >
      <ChildPhotoButton
        child={child}
        localUri={photoMutation.isPending ? photoMutation.variables.uri : null}
        size={112}
        isSaving={photoMutation.isPending}
        onPick={(uri) => photoMutation.mutate({ childId, uri })}
        onRemove={() => photoMutation.mutate({ childId, uri: null })}
      />
      <ChildNameField control={control} returnKeyType="done" />
      <SectionTitle>Arrival</SectionTitle>
      <ChildDateFields control={control} />
      <SectionTitle>Girl or boy</SectionTitle>
      <ChildSexField control={control} />
      <Button
        variant="dangerText"
        icon="delete-outline"
        label={`Delete ${child.name}’s album`}
        onPress={() => navigation.navigate('DeleteChild', { childId })}
      />
      <ConfirmSheet {...guard.sheetProps} />
    </Screen>
  );
};

export default EditChildScreen;
