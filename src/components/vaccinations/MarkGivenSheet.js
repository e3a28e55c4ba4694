import { useState } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { useToday } from '../../hooks/useToday';
import { useUpdateDoseMutation } from '../../hooks/useVaccinations';
import { showToast } from '../../stores/toastStore';
import DateField from '../DateField';
import Sheet from '../Sheet';
import SubmitButton from '../SubmitButton';

const MarkGivenSheet = ({ dose, onUndo, onDismiss }) => {
  const { haptics } = useDevice();
  const today = useToday();
  const [givenOn, setGivenOn] = useState(today);
  const saveMutation = useUpdateDoseMutation(dose.child_id);

  const handleSaved = () => {
    haptics.playSuccess();
    showToast(`${dose.name} marked as given`, { actionLabel: 'Undo', onAction: onUndo });
    onDismiss();
  };

  const handleSave = () =>
    saveMutation.mutate({ id: dose.id, given_on: givenOn }, { onSuccess: handleSaved });

  return (
    <Sheet visible title="Mark as given" subtitle={dose.name} onDismiss={onDismiss}>
      <DateField label="Given on" value={givenOn} maximumDate={today} onChange={setGivenOn} />
      <SubmitButton label="Save" mutation={saveMutation} onPress={handleSave} />
    </Sheet>
  );
};

export default MarkGivenSheet;
