import { getErrorMessage } from '../utils/getErrorMessage';
import Button from './Button';
import EmptyState from './EmptyState';

/** A failed load: the cause in plain words, and a retry button. */
const ErrorState = ({ error, onRetry, isRetrying = false, children }) => {
  const isUnreachable = error?.status === null;

  return (
    <EmptyState
      illustration={isUnreachable ? 'offline' : 'error'}
      title={isUnreachable ? 'No connection' : 'This didn’t load'}
      message={getErrorMessage(error)}
    >
      <Button label="Try again" loading={isRetrying} onPress={() => onRetry()} />
      {children}
    </EmptyState>
  );
};

export default ErrorState;
