import { useMutation, useQuery } from '@tanstack/react-query';

import { useDevice } from '../context/DeviceContext';
import {
  getAuthMethods,
  requestPasswordReset,
  requestPhoneCode,
  resetPassword,
  signIn,
  signUp,
  verifyPhoneCode,
} from '../services/authService';
import { startSession } from '../stores/sessionStore';

const METHODS_RETRY_INTERVAL_MS = 10_000;

const authKeys = { methods: ['auth-methods'] };

/** Returns the server's optional methods. Each counts as not offered until the server answers. */
export const useAuthMethods = () =>
  useQuery({
    queryKey: authKeys.methods,
    queryFn: getAuthMethods,
    refetchInterval: ({ state }) => state.data === undefined && METHODS_RETRY_INTERVAL_MS,
  }).data ?? {};

const useSessionMutation = (mutationFn) => {
  const device = useDevice();
  return useMutation({ mutationFn, onSuccess: (session) => startSession(device, session) });
};

export const useSignInMutation = () => useSessionMutation(signIn);

export const useSignUpMutation = () => useSessionMutation(signUp);

// The server reads a number that has no country code as a number of `region`.
export const useRequestPhoneCodeMutation = () => {
  const { locale } = useDevice();
  return useMutation({
    mutationFn: ({ phone }) => requestPhoneCode({ phone, region: locale.getRegionCode() }),
  });
};

export const useVerifyPhoneCodeMutation = (phone) => {
  const { locale } = useDevice();
  return useSessionMutation(({ code }) =>
    verifyPhoneCode({ phone, region: locale.getRegionCode(), code }),
  );
};

export const useRequestPasswordResetMutation = () =>
  useMutation({ mutationFn: requestPasswordReset });

export const useResetPasswordMutation = (email) =>
  useSessionMutation((fields) => resetPassword({ email, ...fields }));
