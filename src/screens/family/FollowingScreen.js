import EmptyState from '../../components/EmptyState';
import FollowedChildCard from '../../components/family/FollowedChildCard';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import { useChildrenQuery } from '../../hooks/useChildren';

const INVITE_CODE_LABEL = 'I have an invite code';

const FollowedChildren = ({ followedChildren, onInviteCodePress }) =>
  followedChildren.length === 0 ? (
    <EmptyState
      illustration="following"
      title="You’re not following anyone yet"
      message="When a parent invites you, their child will appear here."
      actionLabel={INVITE_CODE_LABEL}
      onAction={onInviteCodePress}
    />
  ) : (
    <>
      {followedChildren.map((child) => (
        <FollowedChildCard key={child.id} child={child} />
      ))}
      <ListCard>
        <ListRow
          icon="email-heart-outline"
          tone="note"
          title={INVITE_CODE_LABEL}
          onPress={onInviteCodePress}
        />
      </ListCard>
    </>
  );

const FollowingScreen = ({ navigation }) => {
  const childrenQuery = useChildrenQuery();

  return (
    <Screen title="Following" onRefresh={childrenQuery.refetch}>
      <QueryBoundary query={childrenQuery}>
        {(children) => (
          <FollowedChildren
            followedChildren={children.filter(({ role }) => role !== 'parent')}
            onInviteCodePress={() => navigation.navigate('AcceptInvite')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default FollowingScreen;
