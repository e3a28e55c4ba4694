import { navigationRef } from '../navigation/navigationRef';
import { showToast } from '../stores/toastStore';
import { formatMemoryCount, formatNameList } from '../utils/counts';
import { formatMonth, getMonthOf } from '../utils/dates';
import { useToday } from './useToday';

const formatSavedMessage = (templates) => {
  const namesByChildId = new Map(
    templates.map(({ memory, childName }) => [memory.child_id, childName]),
  );
  if (namesByChildId.size > 1) {
    return `Memories for ${formatNameList([...namesByChildId.values()])} saved`;
  }
  return templates.length === 1 ? 'Memory saved' : `${formatMemoryCount(templates.length)} saved`;
};

/**
 * Returns a function that confirms the save of `templates`, which are newest first. The timeline
 * sorts an earlier month out of view, so the toast then offers to open the newest date.
 *
 * @param {string} [visibleDate] The date of the date view that the form returns to.
 */
export const useSavedMemoryToast = (visibleDate) => {
  const today = useToday();

  return (templates) => {
    const { child_id: childId, taken_on: date } = templates[0].memory;
    const month = getMonthOf(date);
    const message = formatSavedMessage(templates);
    if (month === getMonthOf(today) || date === visibleDate) {
      showToast(message);
      return;
    }

    const isSingleMonth = templates.every(({ memory }) => getMonthOf(memory.taken_on) === month);
    showToast(isSingleMonth ? `${message} to ${formatMonth(month)}` : message, {
      actionLabel: 'View',
      onAction: () => navigationRef.navigate('DateView', { childId, date }),
    });
  };
};
