import Button from './Button';
import ErrorNotice from './ErrorNotice';

/** A form's main button. It shows the progress of `mutation`, and its error above. */
const SubmitButton = ({ mutation, ...buttonProps }) => (
  <>
    <ErrorNotice error={mutation.error} />
    <Button loading={mutation.isPending} {...buttonProps} />
  </>
);

export default SubmitButton;
