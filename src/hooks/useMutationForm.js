import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * A form that passes its values, parsed by `schema`, to `mutation`. Other options go to `useForm`.
 * `submitForm` does nothing while a request is pending, so the return key cannot send it twice.
 */
export const useMutationForm = ({ schema, mutation, onSuccess, ...formOptions }) => {
  const form = useForm({ resolver: zodResolver(schema), ...formOptions });

  const submitForm = form.handleSubmit((values) => {
    if (!mutation.isPending) {
      mutation.mutate(values, { onSuccess });
    }
  });

  return {
    ...form,
    submitForm,
    /** Props for the last text field, whose return key submits. */
    lastFieldProps: { returnKeyType: 'go', onSubmitEditing: submitForm },
    /** Returns props for a text field whose return key moves to the field `name`. */
    getNextFieldProps: (name) => ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }),
  };
};
