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
import Card from '../Card';
import ChildAvatar from '../ChildAvatar';
import ListRow from '../ListRow';
import MutationConfirmSheet from '../MutationConfirmSheet';

const FollowedChildCard = ({ child }) => {
  const today = useToday();
  const openTimeline = useOpenTimeline();
  const confirmation = useDisclosure();
  const leaveMutation = useLeaveChildMutation(child);

  return (
    <Card style={styles.card}>
      <ListRow
        left={<ChildAvatar child={child} size={48} />}
        title={child.name}
        titleVariant="titleSmall"
        subtitle={`${formatAge(child, today)} · ${ROLES[child.role].label}`}
        style={styles.identity}
      />
      <View style={styles.actions}>
        <Button
          compact
          variant="tonal"
          label="See memories"
          aria-label={`See memories of ${child.name}`}
          onPress={() => openTimeline(child.id)}
          style={styles.action}
        />
        <Button
          compact
          variant="dangerText"
          label="Unfollow"
          aria-label={`Unfollow ${child.name}`}
          onPress={confirmation.open}
        />
      </View>
      <MutationConfirmSheet
        mutation={leaveMutation}
        visible={confirmation.visible}
        onDismiss={confirmation.close}
        title={`Unfollow ${child.name}?`}
        message={`You’ll no longer see ${child.name}’s memories or hear about new ones. You’ll need a new invite to follow again.`}
        confirmLabel="Stop following"
        onSuccess={() => showToast(`You no longer follow ${child.name}`)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  identity: { paddingVertical: 0 },
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { flex: 1 },
});

export default FollowedChildCard;
