import { useQueries } from '@tanstack/react-query';

import { VISIBILITIES } from '../constants/visibility';
import { formatNameList } from '../utils/counts';
import { getMembershipsQueryOptions } from './useMemberships';
import { useCurrentUser } from './useUser';

/**
 * Returns `describeAudience(visibility)`, which names the other members of `children` who would see
 * a memory. It returns undefined until every member list has loaded.
 */
export const useAudience = (children) => {
  const user = useCurrentUser();
  const queries = useQueries({
    queries: children.map((child) => getMembershipsQueryOptions(child.id)),
  });

  return (visibility) => {
    if (queries.some((query) => query.data === undefined)) {
      return undefined;
    }
    const namesByUserId = new Map(
      queries
        .flatMap((query) => query.data)
        .filter((member) => member.user_id !== user?.id)
        .filter((member) => VISIBILITIES[visibility].roles.includes(member.role))
        .map((member) => [member.user_id, member.display_name]),
    );
    return namesByUserId.size > 0
      ? formatNameList([...namesByUserId.values()])
      : 'Only you for now';
  };
};
