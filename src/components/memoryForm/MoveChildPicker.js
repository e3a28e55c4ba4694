import { useDisclosure } from '../../hooks/useDisclosure';
import { useToday } from '../../hooks/useToday';
import { formatAge } from '../../utils/ages';
import ChildAvatar from '../ChildAvatar';
import ChildPill from '../ChildPill';
import OptionSheet from '../OptionSheet';

/** Chooses the one of `options` that a saved memory belongs to. `onChange` receives that child. */
const MoveChildPicker = ({ options, chosenChild, onChange }) => {
  const sheet = useDisclosure();
  const today = useToday();

  return (
    <>
      <ChildPill child={chosenChild} label={`Save to ${chosenChild.name}`} onPress={sheet.open} />
      <OptionSheet
        visible={sheet.visible}
        onDismiss={sheet.close}
        title="Whose album?"
        subtitle="Likes and comments move too, without the names of people who aren’t in that album."
        options={options.map((child) => ({
          value: child.id,
          label: child.name,
          description: formatAge(child, today),
          left: <ChildAvatar child={child} />,
          onPress: () => onChange(child),
        }))}
        value={chosenChild.id}
      />
    </>
  );
};

export default MoveChildPicker;
