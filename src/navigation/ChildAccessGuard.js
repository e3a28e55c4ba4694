import Screen from '../components/Screen';
import UnavailableState from '../components/UnavailableState';
import { useCachedChildren } from '../hooks/useChildren';
import ChildrenLoadingScreen from '../screens/children/ChildrenLoadingScreen';

const CHILD_INDEPENDENT_ROUTES = [
  'About',
  'AcceptInvite',
  'AddChild',
  'AddEmail',
  'ChangeEmail',
  'ChangePassword',
  'ConfirmEmail',
  'DeleteAccount',
  'Following',
  'OrphanedDrafts',
  'Profile',
  'Settings',
  'Uploads',
];

const hasChildAccess = ({ name, params }, accessibleChildren) =>
  params?.childId
    ? accessibleChildren.some(({ id }) => id === params.childId)
    : name === 'Main' || accessibleChildren.length > 0;

/**
 * Renders a screen only while the user has access to `route.params.childId`, or to any child
 * when the route names none. No screen has to handle an undefined child.
 */
const ChildAccessGuard = ({ route, children: screen }) => {
  const accessibleChildren = useCachedChildren();

  if (CHILD_INDEPENDENT_ROUTES.includes(route.name)) {
    return screen;
  }
  if (!accessibleChildren) {
    return <ChildrenLoadingScreen />;
  }
  if (!hasChildAccess(route, accessibleChildren)) {
    return (
      <Screen>
        <UnavailableState />
      </Screen>
    );
  }
  return screen;
};

export default ChildAccessGuard;
