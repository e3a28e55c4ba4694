import { buildUser } from './accounts';

export const buildSession = (userOverrides) => ({
  access_token: 'new-token',
  user: buildUser(userOverrides),
});

export const buildAuthMethods = (overrides) => ({
  password: true,
  phone_code: true,
  email_confirmation: true,
  password_reset: true,
  ...overrides,
});
