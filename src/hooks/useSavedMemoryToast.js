import { navigationRef } from '../navigation/navigationRef';
import { showToast } from '../stores/toastStore';
import { formatMemoryCount } from '../utils/counts';
import { formatMonth, getMonthOf } from '../utils/dates';
import { useToday } from './useToday';

/**
 * Returns a function that confirms the save of `memories`, which are newest first. The timeline
 * sorts an earlier month out of view, so the toast then offers to open the newest date.
 *
 * @param {string} [visibleDate] The date of the date view that the form returns to.
 */
export const useSavedMemoryToast = (visibleDate) => {
  const today = useToday();

  return (memories) => {
    const [{ child_id: childId, taken_on: date }] = memories;
    const month = getMonthOf(date);
    const message =
      memories.length === 1 ? 'Memory saved' : `${formatMemoryCount(memories.length)} saved`;
    if (month === getMonthOf(today) || date === visibleDate) {
      showToast(message);
      return;
    }

    const isSingleMonth = memories.every((memory) => getMonthOf(memory.taken_on) === month);
    showToast(isSingleMonth ? `${message} to ${formatMonth(month)}` : message, {
      actionLabel: 'View',
      onAction: () => navigationRef.navigate('DateView', { childId, date }),
    });
  };
};
