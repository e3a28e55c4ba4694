export const ACCOUNT_ERROR_MESSAGES = {
  code_invalid: 'That code is wrong or has expired. Check it, or ask for a new one.',
  delivery_failed: 'We couldn’t send the code just now. Please try again in a moment.',
  email_taken: 'There’s already an account with this email.',
  invalid_credentials: 'That email and password don’t match. Check them and try again.',
  method_not_offered: 'This Dandle server isn’t set up to send codes.',
  wrong_password: 'That isn’t your current password.',
};

/** By field name, for a value that passes the form's schema but that the server refuses with a 422. */
export const INVALID_FIELD_MESSAGES = {
  email: 'That address doesn’t look right. Check its spelling.',
  phone: 'That number doesn’t look right. Try it with the country code, such as +44.',
};
