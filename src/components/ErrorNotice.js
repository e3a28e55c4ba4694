import { getErrorMessage } from '../utils/getErrorMessage';
import Notice from './Notice';

/** Reports a mutation's `error` in the users' words. Renders nothing while `error` is null. */
const ErrorNotice = ({ error }) =>
  error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;

export default ErrorNotice;
