import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useCountdown } from '../../hooks/useCountdown';
import { showToast } from '../../stores/toastStore';
import { formatDuration } from '../../utils/dates';
import { getErrorMessage } from '../../utils/getErrorMessage';
import AppText from '../AppText';
import Button from '../Button';

const RESEND_DELAY_S = 30;

/** A countdown that turns into a button, which runs `mutation` and starts it again. */
const ResendCodeButton = ({ mutation, variables }) => {
  const { remainingS, restartCountdown } = useCountdown(RESEND_DELAY_S);

  const handlePress = () =>
    mutation.mutate(variables, {
      onSuccess: () => {
        restartCountdown();
        showToast('A new code is on its way.');
      },
      onError: (error) => showToast(getErrorMessage(error)),
    });

  if (remainingS > 0) {
    return (
      <AppText variant="bodySmall" align="center" style={styles.countdown}>
        You can ask for a new code in {formatDuration(remainingS)}
      </AppText>
    );
  }

  return (
    <Button
      compact
      variant="plainText"
      icon="refresh"
      label="Send a new code"
      loading={mutation.isPending}
      onPress={handlePress}
    />
  );
};

const styles = StyleSheet.create({
  countdown: { paddingVertical: SPACING.md },
});

export default ResendCodeButton;
