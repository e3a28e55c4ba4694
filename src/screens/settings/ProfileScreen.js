import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DisplayNameField } from '../../components/auth/accountFields';
import Avatar from '../../components/Avatar';
import EditFormScreen from '../../components/EditFormScreen';
import Notice from '../../components/Notice';
import { SPACING } from '../../constants/theme';
import { useEditForm } from '../../hooks/useEditForm';
import { useCurrentUser, useUpdateUserMutation } from '../../hooks/useUser';
import { displayNameSchema } from '../../schemas/accountSchemas';

const ProfileScreen = () => {
  const user = useCurrentUser();
  const form = useEditForm({
    schema: displayNameSchema,
    defaultValues: { display_name: user.display_name },
    mutation: useUpdateUserMutation(),
    successMessage: 'Your name is saved.',
  });
  const displayName = useWatch({ control: form.control, name: 'display_name' });

  return (
    <EditFormScreen title="Your profile" form={form}>
      <Avatar name={displayName} size={96} style={styles.avatar} />
      <DisplayNameField control={form.control} {...form.lastFieldProps} />
      <Notice
        icon="shield-lock-outline"
        message="Family and friends see only this name, never your email address or phone number."
      />
    </EditFormScreen>
  );
};

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center', marginVertical: SPACING.sm },
});

export default ProfileScreen;
