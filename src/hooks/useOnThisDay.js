import { dismissOnThisDay, useIsOnThisDayDismissed } from '../stores/onThisDayStore';
import { useOnThisDayQuery } from './useMemories';
import { useToday } from './useToday';

/** Returns the child's memories from this date. After `dismiss` there are none until tomorrow. */
export const useOnThisDay = (child) => {
  const today = useToday();
  const isDismissed = useIsOnThisDayDismissed(child, today);
  const { data: tiles = [] } = useOnThisDayQuery(child.id, today);

  return { tiles: isDismissed ? [] : tiles, dismiss: () => dismissOnThisDay(child, today) };
};
