import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import ListSkeleton from './ListSkeleton';

/**
 * Renders `children(query.data)`, or the query's loading, error or no-longer-available state.
 * Cached data outlasts a failed refetch, except a 403, which means that access has ended.
 */
const QueryBoundary = ({
  query,
  skeleton = <ListSkeleton />,
  unavailableMessage = 'It may have been deleted, or it’s no longer shared with you.',
  children,
}) => {
  if (query.error?.status === 403) {
    return (
      <EmptyState
        illustration="unavailable"
        title="No longer available"
        message={unavailableMessage}
      />
    );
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
