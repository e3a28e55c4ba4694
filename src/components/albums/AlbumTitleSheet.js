import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useDevice } from '../../context/DeviceContext';
import { albumSchema } from '../../schemas/albumSchema';
import { getErrorMessage } from '../../utils/getErrorMessage';
import Button from '../Button';
import FormSheet from '../FormSheet';
import FormTextField from '../FormTextField';
import Notice from '../Notice';

const AlbumTitleForm = ({ title, submitLabel, album, mutation, onSaved, onDismiss }) => {
  const { haptics } = useDevice();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(albumSchema),
    defaultValues: { title: album?.title ?? '' },
  });
  const { errors, isDirty, isSubmitting } = formState;

  const handleSave = handleSubmit(async (values) => {
    try {
      const savedAlbum = await mutation.mutateAsync(values);
      haptics.playSuccess();
      onDismiss();
      onSaved?.(savedAlbum);
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <FormSheet visible title={title} isDirty={isDirty} onDismiss={onDismiss}>
      <FormTextField
        control={control}
        name="title"
        label="Album name"
        placeholder="Days out, Bath time, First Christmas…"
        returnKeyType="done"
        onSubmitEditing={isSubmitting ? undefined : handleSave}
      />
      {errors.root && <Notice tone="error" message={errors.root.message} />}
      <Button label={submitLabel} loading={isSubmitting} onPress={handleSave} />
    </FormSheet>
  );
};

/** Asks for an album's title and saves it with `mutation`. Each opening starts a new form. */
const AlbumTitleSheet = ({ visible, ...formProps }) => visible && <AlbumTitleForm {...formProps} />;

export default AlbumTitleSheet;
