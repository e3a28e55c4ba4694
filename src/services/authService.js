import { apiClient } from '../api/client';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AuthMethodsRead']>} */
export const getAuthMethods = async () => {
  const response = await apiClient.get('/auth/methods');
  return response.data;
};

/**
 * @param {Schemas['SignUpRequest']} fields
 * @returns {Promise<Schemas['SessionRead']>}
 */
export const signUp = async (fields) => {
  const response = await apiClient.post('/auth/signup', fields);
  return response.data;
};

/**
 * @param {Schemas['SignInRequest']} fields
 * @returns {Promise<Schemas['SessionRead']>}
 */
export const signIn = async (fields) => {
  const response = await apiClient.post('/auth/login', fields);
  return response.data;
};

/** @param {Schemas['PhoneCodeRequest']} fields */
export const requestPhoneCode = async (fields) => {
  await apiClient.post('/auth/code/request', fields);
};

/**
 * @param {Schemas['PhoneCodeVerification']} fields
 * @returns {Promise<Schemas['SessionRead']>}
 */
export const verifyPhoneCode = async (fields) => {
  const response = await apiClient.post('/auth/code/verify', fields);
  return response.data;
};

/** @param {Schemas['PasswordResetRequest']} fields */
export const requestPasswordReset = async (fields) => {
  await apiClient.post('/auth/password-reset/request', fields);
};

/**
 * @param {Schemas['PasswordResetVerification']} fields
 * @returns {Promise<Schemas['SessionRead']>}
 */
export const resetPassword = async (fields) => {
  const response = await apiClient.post('/auth/password-reset/verify', fields);
  return response.data;
};

/** @param {Schemas['PasswordUpdate']} fields */
export const changePassword = async (fields) => {
  await apiClient.put('/me/password', fields);
};

/**
 * @param {Schemas['EmailUpdate']} fields
 * @returns {Promise<Schemas['UserRead']>}
 */
export const changeEmail = async (fields) => {
  const response = await apiClient.put('/me/email', fields);
  return response.data;
};

/** @param {Schemas['CredentialsCodeRequest']} fields */
export const requestCredentialsCode = async (fields) => {
  await apiClient.post('/me/credentials/request', fields);
};

/**
 * @param {Schemas['CredentialsVerification']} fields
 * @returns {Promise<Schemas['UserRead']>}
 */
export const addCredentials = async (fields) => {
  const response = await apiClient.post('/me/credentials/verify', fields);
  return response.data;
};

export const requestEmailCode = async () => {
  await apiClient.post('/me/email-confirmation/request');
};

/**
 * @param {Schemas['EmailVerification']} fields
 * @returns {Promise<Schemas['UserRead']>}
 */
export const confirmEmail = async (fields) => {
  const response = await apiClient.post('/me/email-confirmation/verify', fields);
  return response.data;
};

export const revokeSession = async (accessToken) => {
  await apiClient.post('/auth/logout', undefined, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
};
