import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

/** Holds the position in a stepwise form. After the first step, Android's back button steps back. */
export const useSteps = () => {
  const [stepIndex, setStepIndex] = useState(0);

  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex]),
  );

  return {
    stepIndex,
    goToNextStep: () => setStepIndex(stepIndex + 1),
    goToPreviousStep: () => setStepIndex(stepIndex - 1),
  };
};
