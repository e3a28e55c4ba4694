import { useMutation } from '@tanstack/react-query';

import { useDevice } from '../context/DeviceContext';
import { deleteChildPhoto, uploadChildPhoto } from '../services/childService';
import { showToast } from '../stores/toastStore';
import { getErrorMessage } from '../utils/getErrorMessage';
import { refreshChildren } from './useChildren';

/**
 * Sets a child's photo from `{ childId, uri }`; a null `uri` removes it.
 * A failure shows a toast with a retry, because the upload can outlast its screen.
 */
export const useSetChildPhotoMutation = () => {
  const device = useDevice();

  const mutation = useMutation({
    mutationFn: ({ childId, uri }) =>
      uri ? uploadChildPhoto(device, childId, uri) : deleteChildPhoto(childId),
    onSuccess: refreshChildren,
    onError: (error, variables) =>
      showToast(`The photo wasn’t saved. ${getErrorMessage(error)}`, {
        actionLabel: 'Retry',
        onAction: () => mutation.mutate(variables),
      }),
  });

  return mutation;
};
