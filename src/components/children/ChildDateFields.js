import { useController } from 'react-hook-form';

import { useToday } from '../../hooks/useToday';
import { addCalendarDays } from '../../utils/dates';
import FormDateField from '../FormDateField';
import SegmentedControl from '../SegmentedControl';

const MAX_DAYS_UNTIL_DUE = 294;

const STAGE_OPTIONS = [
  { value: true, label: 'Born' },
  { value: false, label: 'Expecting' },
];

/** Born or expecting, with the dates that each needs. */
const ChildDateFields = ({ control }) => {
  const today = useToday();
  const {
    field: { value: isBorn, onChange },
  } = useController({ control, name: 'isBorn' });

  return (
    <>
      <SegmentedControl
        label="Born or expecting"
        options={STAGE_OPTIONS}
        value={isBorn}
        onChange={onChange}
      />
      {isBorn && (
        <FormDateField
          control={control}
          name="birthDate"
          label="Date of birth"
          maximumDate={today}
        />
      )}
      <FormDateField
        control={control}
        name="dueDate"
        label={isBorn ? 'Due date (optional)' : 'Due date'}
        hint={
          isBorn
            ? 'Born early? The growth charts use it for corrected age.'
            : 'Memories will be labelled by pregnancy week.'
        }
        maximumDate={addCalendarDays(today, MAX_DAYS_UNTIL_DUE)}
        clearable={isBorn}
      />
    </>
  );
};

export default ChildDateFields;
