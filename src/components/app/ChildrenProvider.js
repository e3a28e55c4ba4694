import { useQuery } from '@tanstack/react-query';

import { ChildrenContext } from '../../context/ChildrenContext';
import { childrenQueryOptions } from '../../hooks/useChildren';
import { useSessionStore } from '../../stores/sessionStore';

/**
 * Gives every component the same snapshot of the list. With a query observer of its own, a screen
 * could render without its child before `ChildAccessGuard` had removed that screen.
 */
const ChildrenProvider = ({ children }) => {
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const { data } = useQuery({ ...childrenQueryOptions, enabled: isSignedIn });

  return <ChildrenContext value={data}>{children}</ChildrenContext>;
};

export default ChildrenProvider;
