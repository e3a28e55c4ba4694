import { useDisclosure } from '../../hooks/useDisclosure';
import { formatItemCounts } from '../../utils/uploadMessages';
import ConfirmSheet from '../ConfirmSheet';
import SegmentedControl from '../SegmentedControl';

const TYPE_OPTIONS = [
  { value: 'photo', label: 'Photo' },
  { value: 'video', label: 'Video' },
  { value: 'note', label: 'Note' },
];

const MemoryTypeField = ({ form: { draft, updateDraft, removeItems } }) => {
  const noteSheet = useDisclosure();

  const handleChange = (type) => {
    if (type === 'note' && draft.items.length > 0) {
      noteSheet.open();
    } else {
      updateDraft({ type });
    }
  };

  const handleNoteConfirm = () => {
    noteSheet.close();
    removeItems(draft.items);
    updateDraft({ type: 'note', isSplitByDay: false });
  };

  return (
    <>
      <SegmentedControl
        label="Kind of memory"
        options={TYPE_OPTIONS}
        value={draft.type}
        onChange={handleChange}
      />
      <ConfirmSheet
        visible={noteSheet.visible}
        onDismiss={noteSheet.close}
        title="Make this a note?"
        message={`A note is just words, so this takes out ${formatItemCounts(draft.items)}. Your story stays.`}
        confirmLabel="Make it a note"
        onConfirm={handleNoteConfirm}
      />
    </>
  );
};

export default MemoryTypeField;
