import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import Button from '../Button';
import Card from '../Card';
import ChildAvatar from '../ChildAvatar';
import ListRow from '../ListRow';
import StepHeading from '../StepHeading';

/** The children that block the account's deletion, each with the two ways to resolve that. */
const LastParentList = ({ lastParentChildren }) => {
  const navigation = useNavigation();

  return (
    <>
      <StepHeading
        illustration="family"
        title="Albums need a parent"
        message="Before you can delete your account, invite another parent or delete the album."
      />
      {lastParentChildren.map((child) => (
        <Card key={child.id} style={styles.card}>
          <ListRow
            left={<ChildAvatar child={child} />}
            title={child.name}
            subtitle="You’re the only parent"
          />
          <Button
            compact
            variant="tonal"
            icon="account-plus"
            label="Invite a co-parent"
            aria-label={`Invite a co-parent for ${child.name}`}
            onPress={() => navigation.navigate('Invite', { childId: child.id, role: 'parent' })}
          />
          <Button
            compact
            variant="dangerText"
            label={`Delete ${child.name}’s album`}
            onPress={() => navigation.navigate('DeleteChild', { childId: child.id })}
          />
        </Card>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.xs },
});

export default LastParentList;
