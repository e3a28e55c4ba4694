import { useIsShortWindow } from '../hooks/useIsShortWindow';
import ErrorState from './ErrorState';
import ListSkeleton from './ListSkeleton';
import QueryErrorNotice from './QueryErrorNotice';
import UnavailableState from './UnavailableState';

/**
 * Renders `children(query.data)`, or the query's loading, error or no-longer-available state.
 * Cached data outlasts a failed refetch, except a 403, which means that access has ended.
 * With `isSection`, a short window gets an error notice, whose button fits below the other content.
 * `errorAction` is a second button for the full error state.
 */
const QueryBoundary = ({
  query,
  skeleton = <ListSkeleton />,
  isSection = false,
  errorAction,
  children,
}) => {
  const isShortWindow = useIsShortWindow();

  if (query.error?.status === 403) {
    return <UnavailableState />;
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    const errorProps = { error: query.error, onRetry: query.refetch };
    return isSection && isShortWindow ? (
      <QueryErrorNotice {...errorProps} />
    ) : (
      <ErrorState {...errorProps}>{errorAction}</ErrorState>
    );
  }
  return skeleton;
};

export default QueryBoundary;
