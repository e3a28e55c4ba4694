import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import { ADD_CHILD_STEPS } from '../../components/children/AddChildSteps';
import ConfirmSheet from '../../components/ConfirmSheet';
import ProgressBar from '../../components/ProgressBar';
import RoundIconButton from '../../components/RoundIconButton';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import { SPACING } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useSetChildPhotoMutation } from '../../hooks/useChildPhoto';
import { useCreateChildMutation } from '../../hooks/useChildren';
import { useSteps } from '../../hooks/useSteps';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { childSchema, NEW_CHILD_VALUES } from '../../schemas/childSchema';
import { selectChild } from '../../stores/selectedChildStore';

/** With `isFirstChild` it is the app's first screen, so it also leads to invites and Settings. */
const AddChildScreen = ({ navigation, isFirstChild = false }) => {
  const { haptics } = useDevice();
  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    mode: 'onChange',
    resolver: zodResolver(childSchema),
    defaultValues: NEW_CHILD_VALUES,
  });
  const name = useWatch({ control, name: 'name' }).trim();
  const [photoUri, setPhotoUri] = useState(null);
  const { stepIndex, goToNextStep, goToPreviousStep } = useSteps();
  const createMutation = useCreateChildMutation();
  const photoMutation = useSetChildPhotoMutation();
  const guard = useUnsavedChangesGuard(formState.isDirty);

  const { Content, fieldNames } = ADD_CHILD_STEPS[stepIndex];
  const isLastStep = stepIndex === ADD_CHILD_STEPS.length - 1;
  const isAppEntry = isFirstChild && stepIndex === 0;

  const handleContinue = async () => {
    if (await trigger(fieldNames)) {
      goToNextStep();
    }
  };

  const handleCreated = (child) => {
    if (photoUri) {
      photoMutation.mutate({ childId: child.id, uri: photoUri });
    }
    haptics.playSuccess();
    selectChild(child.id);
    guard.allowLeaving();
    navigation.popTo('Main', { screen: 'Home' });
  };

  const handleCreate = handleSubmit((fields) =>
    createMutation.mutate(fields, { onSuccess: handleCreated }),
  );

  return (
    <Screen
      background="gradient"
      leading={isAppEntry ? 'none' : 'back'}
      onLeadingPress={stepIndex > 0 ? goToPreviousStep : undefined}
      headerLeft={
        <ProgressBar
          trackColor="surface"
          label={`Step ${stepIndex + 1} of ${ADD_CHILD_STEPS.length}`}
          progress={(stepIndex + 1) / ADD_CHILD_STEPS.length}
        />
      }
      headerRight={
        isFirstChild && (
          <RoundIconButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        )
      }
      footer={
        <SubmitButton
          label={isLastStep ? 'Start the album' : 'Continue'}
          mutation={createMutation}
          onPress={isLastStep ? handleCreate : handleContinue}
        />
      }
    >
      <Content
        control={control}
        setValue={setValue}
        name={name}
        photoUri={photoUri}
        onPhotoChange={setPhotoUri}
        onSubmit={handleContinue}
      />
      {isAppEntry && (
        <Button
          compact
          variant="secondary"
          style={styles.inviteButton}
          icon="email-heart-outline"
          label="I have an invite code"
          onPress={() => navigation.navigate('AcceptInvite')}
        />
      )}
      <ConfirmSheet {...guard.sheetProps} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  inviteButton: { alignSelf: 'center', marginTop: SPACING.md },
});

export default AddChildScreen;
