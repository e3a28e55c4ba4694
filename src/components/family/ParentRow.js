import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import Avatar from '../Avatar';
import ListRow from '../ListRow';
import OptionSheet from '../OptionSheet';
import RoundIconButton from '../RoundIconButton';
import RemoveMemberSheet from './RemoveMemberSheet';

/** A parent of `child`. Another parent can remove them, unless they created the child. */
const ParentRow = ({ child, membership }) => {
  const menu = useDisclosure();
  const removal = useDisclosure();
  const name = membership.display_name;
  const avatar = <Avatar name={name} />;

  if (membership.id === child.membership_id) {
    return <ListRow left={avatar} title={name} subtitle="You" />;
  }
  if (membership.user_id === child.created_by) {
    return <ListRow left={avatar} title={name} subtitle="Parent · started the album" />;
  }

  return (
    <>
      <ListRow
        left={avatar}
        title={name}
        subtitle="Parent"
        right={
          <RoundIconButton
            variant="plain"
            color="textSecondary"
            icon="dots-horizontal"
            label={`Options for ${name}`}
            onPress={menu.open}
            style={styles.menuButton}
          />
        }
      />
      <OptionSheet
        visible={menu.visible}
        onDismiss={menu.close}
        title={name}
        subtitle={`Sees and manages everything in ${child.name}’s album.`}
        options={[
          {
            label: `Remove ${name}`,
            icon: 'account-remove-outline',
            destructive: true,
            onPress: removal.open,
          },
        ]}
      />
      <RemoveMemberSheet child={child} membership={membership} disclosure={removal} />
    </>
  );
};

const styles = StyleSheet.create({
  menuButton: { marginRight: -SPACING.sm },
});

export default ParentRow;
