import ConfirmSheet from './ConfirmSheet';
import Screen from './Screen';
import SubmitButton from './SubmitButton';

/** A screen of fields with a save button. `form` is the result of `useEditForm`. */
const EditFormScreen = ({ title, form, children }) => (
  <Screen
    title={title}
    footer={<SubmitButton label="Save" mutation={form.mutation} onPress={form.submitForm} />}
  >
    {children}
    <ConfirmSheet {...form.guard.sheetProps} />
  </Screen>
);

export default EditFormScreen;
