import { formatDate } from '../../utils/dates';

export const HEALTH_ERROR_MESSAGES = {
  birth_date_required: 'Add the birth date first.',
  growth_entry_before_birth: ({ body }) =>
    `There’s a growth measurement from ${formatDate(body.measured_on)}, so the birth date has to ` +
    'be on or before that day. Change or delete the measurement first.',
};
