import { useNavigation } from '@react-navigation/native';

import { ROLES } from '../../constants/roles';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import SectionTitle from '../SectionTitle';
import OpenInviteRow from '../invites/OpenInviteRow';
import FollowerRow from './FollowerRow';
import LeaveChildButton from './LeaveChildButton';
import ParentRow from './ParentRow';

/** The parents, followers and open invites of `child`. */
const MemberSections = ({ child, memberships, openInvites = [] }) => {
  const navigation = useNavigation();
  const parents = memberships.filter(({ role }) => role === 'parent');
  const followers = memberships.filter(({ role }) => role !== 'parent');

  return (
    <>
      <SectionTitle>Parents</SectionTitle>
      <ListCard>
        {parents.map((membership) => (
          <ParentRow key={membership.id} child={child} membership={membership} />
        ))}
        {parents.length === 1 && (
          <ListRow
            icon={ROLES.parent.icon}
            tone={ROLES.parent.tone}
            title="Add a co-parent"
            subtitle="Keep the album together"
            onPress={() => navigation.navigate('Invite', { childId: child.id, role: 'parent' })}
          />
        )}
      </ListCard>
      <SectionTitle>Followers</SectionTitle>
      <ListCard>
        {followers.map((membership) => (
          <FollowerRow key={membership.id} child={child} membership={membership} />
        ))}
        {followers.length === 0 && (
          <ListRow
            icon="account-group"
            tone="accent"
            title="No followers yet"
            subtitle="Family and friends appear here once they accept your invite."
          />
        )}
      </ListCard>
      {openInvites.length > 0 && (
        <>
          <SectionTitle>Open invites</SectionTitle>
          <ListCard>
            {openInvites.map((invite) => (
              <OpenInviteRow key={invite.code} child={child} invite={invite} />
            ))}
          </ListCard>
        </>
      )}
      <LeaveChildButton key={child.id} child={child} isLastParent={parents.length === 1} />
    </>
  );
};

export default MemberSections;
