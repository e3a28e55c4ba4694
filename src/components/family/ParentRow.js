import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import Avatar from '../Avatar';
import ListRow from '../ListRow';
import MenuButton from '../MenuButton';
import RemoveMemberSheet from './RemoveMemberSheet';

/** A parent of `child`. Another parent can remove them, unless they created the child. */
const ParentRow = ({ child, membership }) => {
  const removal = useDisclosure();
  const name = membership.display_name;
  const avatar = <Avatar name={name} />;

  if (membership.id === child.membership_id) {
    return <ListRow left={avatar} title={name} subtitle="You" />;
  }
  if (membership.user_id === child.created_by) {
    return <ListRow left={avatar} title={name} subtitle="Parent · started the album" />;
  }

  const removeOption = {
    label: `Remove ${name}`,
    icon: 'account-remove-outline',
    destructive: true,
    onPress: removal.open,
  };

  return (
    <>
      <ListRow
        left={avatar}
        title={name}
        subtitle="Parent"
        right={
          <MenuButton
            variant="plain"
            color="textSecondary"
            label={`Options for ${name}`}
            title={name}
            subtitle={`Sees and manages everything in ${child.name}’s album.`}
            options={[removeOption]}
            style={styles.menuButton}
          />
        }
      />
      <RemoveMemberSheet
        child={child}
        membership={membership}
        visible={removal.visible}
        onDismiss={removal.close}
      />
    </>
  );
};

const styles = StyleSheet.create({
  menuButton: { marginRight: -SPACING.sm },
});

export default ParentRow;
