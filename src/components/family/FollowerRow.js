import { StyleSheet, View } from 'react-native';

import { ROLES } from '../../constants/roles';
import { SPACING } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useUpdateMembershipMutation } from '../../hooks/useMemberships';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/getErrorMessage';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Button from '../Button';
import Icon from '../Icon';
import OptionSheet from '../OptionSheet';
import SwitchRow from '../SwitchRow';
import Touchable from '../Touchable';
import RemoveMemberSheet from './RemoveMemberSheet';

const AVATAR_SIZE = 44;
const ROLE_OPTIONS = ['family', 'friend'].map((role) => ({ value: role, ...ROLES[role] }));

/** A follower of `child`, with their role, whether they can add memories, and Remove. */
const FollowerRow = ({ child, membership }) => {
  const hasAvatar = !useIsLargeText();
  const rolePicker = useDisclosure();
  const removal = useDisclosure();
  const updateMutation = useUpdateMembershipMutation(child.id, membership.id);
  const pendingChanges = updateMutation.isPending ? updateMutation.variables : {};
  const { display_name: name, role, can_add: canAdd } = { ...membership, ...pendingChanges };

  const handleChange = (changes) =>
    updateMutation.mutate(changes, { onError: (error) => showToast(getErrorMessage(error)) });

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Touchable
          aria-label={`${name}, ${ROLES[role].label}, change role`}
          onPress={rolePicker.open}
          style={styles.identity}
        >
          {hasAvatar && <Avatar name={name} size={AVATAR_SIZE} />}
          <View style={styles.text}>
            <AppText variant="bodyStrong">{name}</AppText>
            <View style={styles.role}>
              <AppText variant="bodySmall" color="textSecondary">
                {ROLES[role].label}
              </AppText>
              <Icon name="chevron-down" size={16} color="textSecondary" />
            </View>
          </View>
        </Touchable>
        <Button
          compact
          variant="dangerText"
          label="Remove"
          aria-label={`Remove ${name}`}
          onPress={removal.open}
          style={styles.removeButton}
        />
      </View>
      <SwitchRow
        compact
        title="Can add memories"
        label={`${name} can add memories`}
        value={canAdd}
        onValueChange={(value) => handleChange({ can_add: value })}
        style={hasAvatar && styles.switchRow}
      />
      <OptionSheet
        visible={rolePicker.visible}
        onDismiss={rolePicker.close}
        title={`What ${name} sees`}
        subtitle="To make them a co-parent, remove them first, then send a new co-parent invite."
        options={ROLE_OPTIONS}
        value={role}
        onSelect={(value) => handleChange({ role: value })}
      />
      <RemoveMemberSheet
        child={child}
        membership={membership}
        visible={removal.visible}
        onDismiss={removal.close}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingTop: 10, paddingBottom: 2 },
  header: { flexDirection: 'row', alignItems: 'center' },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  role: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  removeButton: { marginRight: -SPACING.sm },
  switchRow: { marginLeft: AVATAR_SIZE + SPACING.md },
});

export default FollowerRow;
