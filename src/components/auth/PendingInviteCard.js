import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';

/** Puts sign-up above the sign-in form, because most recipients of an invite have no account. */
const PendingInviteCard = ({ onSignUp }) => (
  <>
    <Card style={styles.card}>
      <AppText role="heading" variant="titleSmall" align="center">
        You have an invite
      </AppText>
      <Button label="Create an account" onPress={onSignUp} />
    </Card>
    <AppText variant="labelMedium" align="center">
      Been here before? Sign in to open it.
    </AppText>
  </>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});

export default PendingInviteCard;
