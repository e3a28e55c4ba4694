import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FollowedChildRow from '../../components/family/FollowedChildRow';
import ListCard from '../../components/ListCard';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import StepHeading from '../../components/StepHeading';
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
      <StepHeading
        illustration="following"
        title="Watch them grow"
        message="You see what their parents share with you."
      />
      <ListCard>
        {followedChildren.map((child) => (
          <FollowedChildRow key={child.id} child={child} />
        ))}
      </ListCard>
      <Button
        variant="tonal"
        icon="email-heart-outline"
        label={INVITE_CODE_LABEL}
        onPress={onInviteCodePress}
      />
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
