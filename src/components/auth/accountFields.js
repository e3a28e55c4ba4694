import { MIN_PASSWORD_LENGTH } from '../../schemas/accountSchemas';
import FormTextField from '../FormTextField';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false };

export const DisplayNameField = (fieldProps) => (
  <FormTextField
    name="display_name"
    label="Your name"
    hint="What the family calls you: Mum, Grandpa Joe, Alex."
    icon="account-outline"
    autoCapitalize="words"
    autoComplete="nickname"
    autoCorrect={false}
    {...fieldProps}
  />
);

export const EmailField = (fieldProps) => (
  <FormTextField
    name="email"
    label="Email"
    icon="email-outline"
    inputMode="email"
    autoComplete="email"
    textContentType="username"
    {...VERBATIM_INPUT}
    {...fieldProps}
  />
);

export const PasswordField = (fieldProps) => (
  <FormTextField
    name="password"
    label="Password"
    icon="lock-outline"
    secureTextEntry
    autoComplete="current-password"
    {...VERBATIM_INPUT}
    {...fieldProps}
  />
);

export const NewPasswordField = (fieldProps) => (
  <PasswordField
    name="new_password"
    label="New password"
    hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few words work well.`}
    autoComplete="new-password"
    {...fieldProps}
  />
);
