/** `ConfirmSheet` text for leaving a form that has unsaved changes. */
export const DISCARD_CHANGES_PROMPT = {
  title: 'Discard your changes?',
  message: 'What you’ve entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};
