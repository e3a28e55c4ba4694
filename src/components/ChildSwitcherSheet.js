import { useNavigation } from '@react-navigation/native';

import { useCachedChildren, useSelectedChild } from '../hooks/useChildren';
import { useToday } from '../hooks/useToday';
import { selectChild } from '../stores/selectedChildStore';
import { formatAge } from '../utils/ages';
import ChildAvatar from './ChildAvatar';
import ListCard from './ListCard';
import ListRow from './ListRow';
import OptionSheet from './OptionSheet';

/** Chooses the selected child. `parentsOnly` leaves out the children that the user only follows. */
const ChildSwitcherSheet = ({ visible, onDismiss, parentsOnly = false }) => {
  const navigation = useNavigation();
  const children = useCachedChildren();
  const selectedChild = useSelectedChild();
  const today = useToday();

  const options = children
    .filter((child) => child.role === 'parent' || !parentsOnly)
    .map((child) => ({
      value: child.id,
      label: child.name,
      description: `${formatAge(child, today)}${child.role === 'parent' ? '' : ' · Following'}`,
      left: <ChildAvatar child={child} />,
    }));

  const openScreen = (routeName, params) => {
    onDismiss();
    navigation.navigate(routeName, params);
  };

  return (
    <OptionSheet
      visible={visible}
      onDismiss={onDismiss}
      title="Whose album?"
      options={options}
      value={selectedChild?.id ?? null}
      onSelect={selectChild}
    >
      <ListCard>
        {selectedChild?.role === 'parent' && (
          <ListRow
            icon="pencil-outline"
            title={`Edit ${selectedChild.name}’s details`}
            onPress={() => openScreen('EditChild', { childId: selectedChild.id })}
          />
        )}
        <ListRow
          icon="plus"
          tone="accent"
          title="Add a child"
          onPress={() => openScreen('AddChild')}
        />
        <ListRow
          icon="email-heart-outline"
          tone="note"
          title="I have an invite code"
          onPress={() => openScreen('AcceptInvite')}
        />
      </ListCard>
    </OptionSheet>
  );
};

export default ChildSwitcherSheet;
