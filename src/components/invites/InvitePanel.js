import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import Card from '../Card';
import StepHeading from '../StepHeading';

/** The card that frames each state of Accept Invite. */
const InvitePanel = ({ children, ...headingProps }) => (
  <Card style={styles.card}>
    <StepHeading illustration="invite" {...headingProps} />
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.xl },
});

export default InvitePanel;
