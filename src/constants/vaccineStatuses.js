export const VACCINE_STATUSES = {
  upcoming: { label: 'Upcoming', tone: 'primary', icon: 'calendar-blank' },
  due: { label: 'Due', tone: 'warning', icon: 'clock-outline' },
  overdue: { label: 'Overdue', tone: 'error', icon: 'alert-circle-outline' },
  given: { label: 'Given', tone: 'success', icon: 'check' },
};
