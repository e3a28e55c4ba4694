import { useToday } from '../../hooks/useToday';
import { useDeleteDoseMutation, useUpdateDoseMutation } from '../../hooks/useVaccinations';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { formatDoseDate } from '../../utils/vaccineDoses';
import MutationConfirmSheet from '../MutationConfirmSheet';
import OptionSheet from '../OptionSheet';
import DoseFormSheet from './DoseFormSheet';
import MarkGivenSheet from './MarkGivenSheet';

const DoseMenuSheet = ({ dose, onOpenSheet, onUndo, onDismiss }) => {
  const today = useToday();
  const statusOption = dose.given_on
    ? { label: 'Mark as not given', icon: 'undo', tone: 'warning', onPress: onUndo }
    : {
        label: 'Mark as given',
        icon: 'check',
        tone: 'success',
        onPress: () => onOpenSheet('markGiven'),
      };

  return (
    <OptionSheet
      visible
      title={dose.name}
      subtitle={[formatDoseDate(dose, today), dose.note].filter(Boolean).join('\n')}
      options={[
        statusOption,
        {
          label: 'Edit',
          description: dose.given_on ? 'Name, dates and note' : 'Name, date, reminder and note',
          icon: 'pencil-outline',
          onPress: () => onOpenSheet('form'),
        },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          destructive: true,
          onPress: () => onOpenSheet('delete'),
        },
      ]}
      onDismiss={onDismiss}
    />
  );
};

const DeleteDoseSheet = ({ dose, onDismiss }) => {
  const deleteMutation = useDeleteDoseMutation(dose.child_id);

  return (
    <MutationConfirmSheet
      mutation={deleteMutation}
      variables={dose.id}
      visible
      title="Delete this dose?"
      message={`${dose.name} will be removed for good, along with its dates, note and reminder.`}
      confirmLabel="Delete dose"
      onDismiss={onDismiss}
    />
  );
};

/** Shows sheet, which is null or `{ name: 'menu' | 'form' | 'markGiven' | 'delete', dose }`. */
const DoseSheets = ({ childId, sheet, onChange }) => {
  const undoMutation = useUpdateDoseMutation(childId);
  if (!sheet) {
    return null;
  }

  const { dose } = sheet;
  const sheetProps = { dose, onDismiss: () => onChange(null) };
  const handleOpenSheet = (name) => onChange({ name, dose });

  // The toast's Undo can outlive the screen, and mutate's callbacks do not run after an unmount.
  const handleUndo = () =>
    undoMutation
      .mutateAsync({ id: dose.id, given_on: null })
      .catch((error) => showToast(getErrorMessage(error)));

  return {
    menu: <DoseMenuSheet {...sheetProps} onOpenSheet={handleOpenSheet} onUndo={handleUndo} />,
    form: <DoseFormSheet {...sheetProps} childId={childId} />,
    markGiven: <MarkGivenSheet {...sheetProps} onUndo={handleUndo} />,
    delete: <DeleteDoseSheet {...sheetProps} />,
  }[sheet.name];
};

export default DoseSheets;
