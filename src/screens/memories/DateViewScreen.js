import EmptyState from '../../components/EmptyState';
import FloatingAddButton from '../../components/FloatingAddButton';
import MemoryGrid from '../../components/grid/MemoryGrid';
import HeaderTitle from '../../components/HeaderTitle';
import Screen from '../../components/Screen';
import CalendarButton from '../../components/timeline/CalendarButton';
import DayStrip from '../../components/timeline/DayStrip';
import { OFFLINE_MESSAGES } from '../../constants/offlineMessages';
import { useChild } from '../../hooks/useChildren';
import { useChildMemoryList } from '../../hooks/useMemoryList';
import { formatAge } from '../../utils/ages';
import { formatDate, getMonthOf } from '../../utils/dates';

const ADD_LABEL = 'Add a memory for this day';

const DateViewScreen = ({ navigation, route }) => {
  const { childId, date } = route.params;
  const child = useChild(childId);
  const list = useChildMemoryList(childId, { from: date, to: date });

  const handleDateSelect = (selectedDate) => navigation.setParams({ date: selectedDate });
  const handleAddPress = () => navigation.navigate('AddMemory', { childId, takenOn: date });

  return (
    <Screen
      offlineMessage={OFFLINE_MESSAGES.viewing}
      scroll={false}
      headerLeft={
        <HeaderTitle
          title={formatDate(date)}
          subtitle={`${child.name} · ${formatAge(child, date)}`}
        />
      }
      headerRight={
        <CalendarButton
          childId={childId}
          initialMonth={getMonthOf(date)}
          selectedDate={date}
          onSelect={handleDateSelect}
        />
      }
      floatingAction={
        child.can_add &&
        list.tiles.length > 0 && <FloatingAddButton label={ADD_LABEL} onPress={handleAddPress} />
      }
    >
      <DayStrip childId={childId} selectedDate={date} onSelect={handleDateSelect} />
      <MemoryGrid
        list={list}
        hasMonthHeaders={false}
        emptyState={
          <EmptyState
            illustration="calendar"
            title="Nothing from this day"
            message="Days with memories have a dot on the calendar."
            actionLabel={child.can_add && ADD_LABEL}
            onAction={handleAddPress}
          />
        }
      />
    </Screen>
  );
};

export default DateViewScreen;
