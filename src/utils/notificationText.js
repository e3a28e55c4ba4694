import { formatMemoryCount } from './counts';

const describeAction = ({ kind, child_name: childName, memory_count: memoryCount, memories }) => {
  const { type } = memories[0];
  const subject = type === 'note' ? `note about ${childName}` : `${type} of ${childName}`;
  if (kind === 'like') {
    return `liked your ${subject}`;
  }
  if (kind === 'comment') {
    return `commented on your ${subject}`;
  }
  return memoryCount === 1
    ? `added a ${subject}`
    : `added ${formatMemoryCount(memoryCount)} of ${childName}`;
};

/** Returns a notification's sentence in two parts: 'Mum' and 'added 6 memories of Mia'. */
export const describeNotification = (notification) => ({
  actor: notification.actor_name ?? 'A former member',
  action: describeAction(notification),
});
