import { useWritableChildren } from '../../hooks/useChildren';
import EmptyState from '../EmptyState';
import Screen from '../Screen';
import QueueBoundary from '../uploads/QueueBoundary';
import MemoryFormSkeleton from './MemoryFormSkeleton';

/** Renders its screen once the conditions of `useNewMemoryForm` hold. */
const NewMemoryBoundary = ({ title, children }) =>
  useWritableChildren().length > 0 ? (
    <QueueBoundary title={title} leading="close" skeleton={<MemoryFormSkeleton />}>
      {children}
    </QueueBoundary>
  ) : (
    <Screen title={title}>
      <EmptyState
        illustration="permission"
        title="Ask a parent first"
        message="A parent can let you add memories from their Family tab."
      />
    </Screen>
  );

export default NewMemoryBoundary;
