import { StyleSheet, View } from 'react-native';

import { ROLES } from '../../constants/roles';
import { SPACING } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLeaveChildMutation } from '../../hooks/useMemberships';
import { useOpenTimeline } from '../../hooks/useOpenTimeline';
import { useToday } from '../../hooks/useToday';
import { showToast } from '../../stores/toastStore';
import { formatAge } from '../../utils/ages';
import Button from '../Button';
import ChildAvatar from '../ChildAvatar';
import ListRow from '../ListRow';
import MutationConfirmSheet from './MutationConfirmSheet';

const FollowedChildRow = ({ child }) => {
  const today = useToday();
  const openTimeline = useOpenTimeline();
  const confirmation = useDisclosure();
  const leaveMutation = useLeaveChildMutation(child);

  return (
    <View style={styles.row}>
      <ListRow
        left={<ChildAvatar child={child} size={52} />}
        title={child.name}
        subtitle={[ROLES[child.role].label, formatAge(child, today)].filter(Boolean).join(' · ')}
        label={`Open ${child.name}’s album`}
        showChevron={false}
        onPress={() => openTimeline(child.id)}
        style={styles.identity}
      />
      <Button
        compact
        variant="dangerText"
        label="Unfollow"
        aria-label={`Unfollow ${child.name}`}
        onPress={confirmation.open}
        style={styles.unfollowButton}
      />
      <MutationConfirmSheet
        mutation={leaveMutation}
        disclosure={confirmation}
        title={`Unfollow ${child.name}?`}
        message={`You’ll no longer see ${child.name}’s memories or hear about new ones. You’ll need a new invite to follow again.`}
        confirmLabel="Stop following"
        onSuccess={() => showToast(`You no longer follow ${child.name}`)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  identity: { flex: 1 },
  unfollowButton: { marginRight: -SPACING.sm },
});

export default FollowedChildRow;
