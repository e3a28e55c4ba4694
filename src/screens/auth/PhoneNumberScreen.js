import AccountFormScreen from '../../components/auth/AccountFormScreen';
import FormTextField from '../../components/FormTextField';
import { useRequestPhoneCodeMutation } from '../../hooks/useAuth';
import { useMutationForm } from '../../hooks/useMutationForm';
import { phoneSchema } from '../../schemas/accountSchemas';

const PhoneNumberScreen = ({ navigation }) => {
  const requestMutation = useRequestPhoneCodeMutation();
  const { control, submitForm, lastFieldProps } = useMutationForm({
    schema: phoneSchema,
    defaultValues: { phone: '' },
    mutation: requestMutation,
    onSuccess: (_response, { phone }) => navigation.navigate('PhoneCode', { phone }),
  });

  return (
    <AccountFormScreen
      illustration="textMessage"
      title="What’s your number?"
      message="We’ll text you a code. If you’re new here, it creates your account too."
      submitLabel="Text me a code"
      mutation={requestMutation}
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="phone"
        label="Mobile number"
        icon="cellphone"
        inputMode="tel"
        autoComplete="tel"
        {...lastFieldProps}
      />
    </AccountFormScreen>
  );
};

export default PhoneNumberScreen;
