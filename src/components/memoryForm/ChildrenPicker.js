import { useDisclosure } from '../../hooks/useDisclosure';
import { useToday } from '../../hooks/useToday';
import { formatAge } from '../../utils/ages';
import { formatNameList } from '../../utils/counts';
import Button from '../Button';
import CheckboxRow from '../CheckboxRow';
import ChildAvatar from '../ChildAvatar';
import ChildPill from '../ChildPill';
import ListCard from '../ListCard';
import Sheet from '../Sheet';

const isOwnChild = (child) => child.role === 'parent';

// A follower's memory is visible to every member, so one audience cannot describe a mix of the
// user's own children and followed ones. Choosing a child of the other kind starts a new choice.
const toggleChild = (chosenChildren, child) => {
  if (!chosenChildren.includes(child)) {
    return [...chosenChildren.filter((other) => isOwnChild(other) === isOwnChild(child)), child];
  }
  return chosenChildren.length > 1
    ? chosenChildren.filter((other) => other !== child)
    : chosenChildren;
};

/** Chooses one or several of `options`. `onChange` receives their ids. */
const ChildrenPicker = ({ options, chosenChildren, onChange }) => {
  const sheet = useDisclosure();
  const today = useToday();
  const [firstChild, ...otherChildren] = chosenChildren;

  return (
    <>
      {firstChild ? (
        <ChildPill
          child={firstChild}
          text={otherChildren.length > 0 ? `+${otherChildren.length}` : firstChild.name}
          label={`Save to ${formatNameList(chosenChildren.map((child) => child.name))}`}
          onPress={sheet.open}
        />
      ) : (
        <Button compact variant="secondary" label="Choose a child" onPress={sheet.open} />
      )}
      <Sheet
        visible={sheet.visible}
        onDismiss={sheet.close}
        title="Whose album?"
        subtitle={options.length > 1 && 'Each child you tick gets their own copy.'}
      >
        <ListCard>
          {options.map((child) => (
            <CheckboxRow
              key={child.id}
              checked={chosenChildren.includes(child)}
              label={child.name}
              title={child.name}
              subtitle={formatAge(child, today)}
              left={<ChildAvatar child={child} />}
              onPress={() => onChange(toggleChild(chosenChildren, child).map(({ id }) => id))}
            />
          ))}
        </ListCard>
        <Button label="Done" onPress={sheet.close} />
      </Sheet>
    </>
  );
};

export default ChildrenPicker;
