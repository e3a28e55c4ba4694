import { useMutation } from '@tanstack/react-query';

import {
  addCredentials,
  changeEmail,
  changePassword,
  confirmEmail,
  requestCredentialsCode,
  requestEmailCode,
} from '../services/authService';
import { showToast } from '../stores/toastStore';
import { getErrorMessage } from '../utils/getErrorMessage';
import { useAuthMethods } from './useAuth';
import {
  refreshCurrentUser,
  useApplyUserChange,
  useCurrentUser,
  useUpdateUserMutation,
} from './useUser';

export const useChangePasswordMutation = () => useMutation({ mutationFn: changePassword });

export const useChangeEmailMutation = () =>
  useMutation({ mutationFn: changeEmail, onSuccess: useApplyUserChange() });

export const useRequestCredentialsCodeMutation = () =>
  useMutation({ mutationFn: ({ email }) => requestCredentialsCode({ email }) });

export const useAddCredentialsMutation = (credentials) =>
  useMutation({
    mutationFn: ({ code }) => addCredentials({ ...credentials, code }),
    onSuccess: useApplyUserChange(),
    // A code works once, so only the user's record shows whether a lost request was stored.
    onError: () => {
      refreshCurrentUser();
    },
  });

export const useRequestEmailCodeMutation = () => useMutation({ mutationFn: requestEmailCode });

export const useConfirmEmailMutation = () =>
  useMutation({ mutationFn: confirmEmail, onSuccess: useApplyUserChange() });

export const useNeedsEmailConfirmation = () => {
  const user = useCurrentUser();
  const methods = useAuthMethods();
  return Boolean(methods.email_confirmation && user.email && !user.email_confirmed);
};

/** Returns `[value, setValue]` for a field of the user. A new value shows at once, and reverts on failure. */
export const useUserSetting = (fieldName) => {
  const user = useCurrentUser();
  const { isPending, variables, mutate } = useUpdateUserMutation();

  const setValue = (value) =>
    mutate({ [fieldName]: value }, { onError: (error) => showToast(getErrorMessage(error)) });

  return [(isPending ? variables : user)[fieldName], setValue];
};
