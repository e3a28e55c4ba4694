import { useNavigation } from '@react-navigation/native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useSaveToPhone } from '../../hooks/useSaveToPhone';
import { showToast } from '../../stores/toastStore';
import MenuButton from '../MenuButton';
import DeleteMemorySheet from './DeleteMemorySheet';

/** The "more" button of a memory. Renders nothing when the user has no action on it. */
const MemoryMenu = ({ memory, child }) => {
  const navigation = useNavigation();
  const deleteSheet = useDisclosure();
  const { saveToPhone, isSaving } = useSaveToPhone();

  const handleSavePress = () => {
    showToast('Saving to your phone…');
    if (!isSaving) {
      saveToPhone(memory.media);
    }
  };

  const options = [
    memory.can_edit && {
      label: 'Edit memory',
      icon: 'pencil',
      tone: 'primary',
      onPress: () => navigation.navigate('EditMemory', { memoryId: memory.id }),
    },
    memory.media.length > 0 && {
      label: memory.media.length > 1 ? 'Save all to phone' : 'Save to phone',
      icon: 'download',
      tone: 'success',
      onPress: handleSavePress,
    },
    memory.can_edit && {
      label: 'Delete memory',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: deleteSheet.open,
    },
  ].filter(Boolean);

  return (
    <>
      <MenuButton label="More options" title="This memory" options={options} />
      {deleteSheet.visible && (
        <DeleteMemorySheet memory={memory} child={child} onDismiss={deleteSheet.close} />
      )}
    </>
  );
};

export default MemoryMenu;
