import ErrorState from './ErrorState';
import ListSkeleton from './ListSkeleton';
import UnavailableState from './UnavailableState';

/**
 * Renders `children(query.data)`, or the query's loading, error or no-longer-available state.
 * Cached data outlasts a failed refetch, except a 403, which means that access has ended.
 */
const QueryBoundary = ({ query, skeleton = <ListSkeleton />, unavailableMessage, children }) => {
  if (query.error?.status === 403) {
    return <UnavailableState message={unavailableMessage} />;
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
};

export default QueryBoundary;
