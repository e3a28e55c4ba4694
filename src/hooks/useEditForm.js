import { useNavigation } from '@react-navigation/native';

import { useDevice } from '../context/DeviceContext';
import { showToast } from '../stores/toastStore';
import { useMutationForm } from './useMutationForm';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/**
 * A `useMutationForm` for an `EditFormScreen`: it guards unsaved changes, and after a save it
 * shows `successMessage` and goes back.
 */
export const useEditForm = ({ successMessage, ...formOptions }) => {
  const navigation = useNavigation();
  const { haptics } = useDevice();

  const form = useMutationForm({
    ...formOptions,
    onSuccess: () => {
      haptics.playSuccess();
      showToast(successMessage);
      guard.allowLeaving();
      navigation.goBack();
    },
  });
  const guard = useUnsavedChangesGuard(Object.keys(form.formState.dirtyFields).length > 0);

  return { ...form, mutation: formOptions.mutation, guard };
};
