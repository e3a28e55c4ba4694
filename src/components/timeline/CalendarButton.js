import { useDisclosure } from '../../hooks/useDisclosure';
import RoundIconButton from '../RoundIconButton';
import Sheet from '../Sheet';
import MemoryCalendar from './MemoryCalendar';

/** A header button that opens a MemoryCalendar in a sheet. */
const CalendarButton = ({ onSelect, ...calendarProps }) => {
  const sheet = useDisclosure();

  const handleSelect = (date) => {
    sheet.close();
    onSelect(date);
  };

  return (
    <>
      <RoundIconButton icon="calendar-month-outline" label="Calendar" onPress={sheet.open} />
      <Sheet visible={sheet.visible} onDismiss={sheet.close} title="Choose a day">
        <MemoryCalendar onSelect={handleSelect} {...calendarProps} />
      </Sheet>
    </>
  );
};

export default CalendarButton;
