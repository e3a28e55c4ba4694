import { useState } from 'react';

import Button from './Button';
import Sheet from './Sheet';

const DatePickerForm = ({ value, onConfirm, renderInput }) => {
  const [date, setDate] = useState(value);

  return (
    <>
      {renderInput(date, setDate)}
      <Button label="Use this date" disabled={!date} onPress={() => onConfirm(date)} />
    </>
  );
};

/** A sheet around an inline date input, `renderInput(date, setDate)`, with a confirm button. */
const DatePickerSheet = ({ visible, title, onDismiss, ...formProps }) => (
  <Sheet visible={visible} title={title} swipeToDismiss={false} onDismiss={onDismiss}>
    <DatePickerForm {...formProps} />
  </Sheet>
);

export default DatePickerSheet;
