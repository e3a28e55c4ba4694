import { OFFLINE_MESSAGES } from '../../constants/offlineMessages';
import Screen from '../Screen';
import StepHeading from '../StepHeading';
import SubmitButton from '../SubmitButton';

/** A short account form on the gradient: a heading, the fields, and the button of `mutation`. */
const AccountFormScreen = ({
  illustration,
  title,
  message,
  submitLabel,
  mutation,
  onSubmit,
  onBack,
  headerRight,
  children,
}) => (
  <Screen
    background="gradient"
    onLeadingPress={onBack}
    headerRight={headerRight}
    offlineMessage={OFFLINE_MESSAGES.onlineOnly}
    footer={<SubmitButton label={submitLabel} mutation={mutation} onPress={onSubmit} />}
  >
    <StepHeading illustration={illustration} title={title} message={message} />
    {children}
  </Screen>
);

export default AccountFormScreen;
