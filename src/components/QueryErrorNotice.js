import { getErrorMessage } from '../utils/getErrorMessage';
import Notice from './Notice';

/** A failed load of one part of a screen, where a whole ErrorState would not fit. */
const QueryErrorNotice = ({ error, onRetry }) => (
  <Notice
    tone="neutral"
    icon="cloud-alert"
    message={getErrorMessage(error)}
    actionLabel="Try again"
    onAction={() => onRetry()}
  />
);

export default QueryErrorNotice;
