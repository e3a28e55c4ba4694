import EmptyState from './EmptyState';

/** Shown in place of something that was deleted, or that the user may no longer see. */
const UnavailableState = ({
  message = 'It may have been deleted, or it’s no longer shared with you.',
}) => <EmptyState illustration="unavailable" title="No longer available" message={message} />;

export default UnavailableState;
