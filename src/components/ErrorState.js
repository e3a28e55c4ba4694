import { getErrorMessage } from '../utils/getErrorMessage';
import EmptyState from './EmptyState';

/** A failed load: the cause in plain words, and a retry button. */
const ErrorState = ({ error, onRetry, children }) => {
  const isUnreachable = error?.status === null;

  return (
    <EmptyState
      illustration={isUnreachable ? 'offline' : 'error'}
      title={isUnreachable ? 'No connection' : 'This didn’t load'}
      message={getErrorMessage(error)}
      actionLabel="Try again"
      onAction={onRetry}
    >
      {children}
    </EmptyState>
  );
};

export default ErrorState;
