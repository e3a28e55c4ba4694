import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatCount } from '../../utils/counts';
import AppText from '../AppText';
import Card from '../Card';
import ChildAvatar from '../ChildAvatar';
import Notice from '../Notice';

/** Names every other parent and counts the followers: ['Dad', '2 followers']. */
const listAffectedMembers = (child, memberships) => {
  const otherMembers = memberships.filter(({ id }) => id !== child.membership_id);
  const otherParents = otherMembers.filter(({ role }) => role === 'parent');
  const followerCount = otherMembers.length - otherParents.length;
  return [
    ...otherParents.map((parent) => parent.display_name),
    ...(followerCount > 0 ? [formatCount(followerCount, 'follower')] : []),
  ];
};

/** What deleting `child` erases, and who else loses it. */
const DeletionWarning = ({ child, memberships }) => {
  const affectedMembers = listAffectedMembers(child, memberships);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ChildAvatar child={child} />
        <AppText role="heading" variant="titleSmall" style={styles.title}>
          This can’t be undone
        </AppText>
      </View>
      <AppText color="textSecondary">
        {child.name}’s whole album will be erased: every photo, video, story and comment, and the
        baby book.
      </AppText>
      {affectedMembers.length > 0 && (
        <Notice
          tone="warning"
          icon="account-alert-outline"
          message={`${affectedMembers.join(' and ')} will lose it too.`}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});

export default DeletionWarning;
