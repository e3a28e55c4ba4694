import { ApiError } from '../../api/errors';
import { PHONE_STORAGE_ERROR_MESSAGE } from '../../constants/errorMessages';
import { getErrorMessage } from '../../utils/getErrorMessage';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import Notice from '../Notice';
import PickerPermissionSheet from '../PickerPermissionSheet';
import ProgressBar from '../ProgressBar';
import Screen from '../Screen';
import DeleteCameraItemSheet from './DeleteCameraItemSheet';

const DEFAULT_LEAVE_MESSAGE =
  'A draft stays on this phone until you come back. Discarding it loses what you’ve written, and anything you took with the camera here.';

const getSaveErrorMessage = (error) =>
  error instanceof ApiError ? getErrorMessage(error) : PHONE_STORAGE_ERROR_MESSAGE;

const SaveFooter = ({ form, label, validationMessage, onSave }) => {
  const isPicking = form.pickProgress !== null;
  const errorMessage = validationMessage ?? (form.saveError && getSaveErrorMessage(form.saveError));

  if (form.hasLongRecording) {
    return (
      <Button
        icon="tray-arrow-down"
        label="Save video to phone"
        loading={form.isMovingRecording}
        onPress={form.moveRecordingToLibrary}
      />
    );
  }
  return (
    <>
      {Boolean(errorMessage) && <Notice tone="error" message={errorMessage} />}
      {form.pickProgress > 0 && (
        <ProgressBar tone="primary" label="Getting them ready" progress={form.pickProgress} />
      )}
      <Button
        label={isPicking ? 'Getting them ready…' : label}
        loading={isPicking || form.isSaving}
        onPress={onSave}
      />
    </>
  );
};

/** The frame of a `useDraftForm` form: its save button, and the choice to keep or discard on leaving. */
const DraftScreen = ({
  form,
  saveLabel,
  validationMessage,
  leaveMessage = DEFAULT_LEAVE_MESSAGE,
  onSave = form.submitDraft,
  showFooter = true,
  children,
  ...screenProps
}) => {
  const { onConfirm: leaveScreen, ...leaveSheetProps } = form.guard.sheetProps;

  const handleDiscard = () => {
    form.discardDraft();
    leaveScreen();
  };

  return (
    <Screen
      leading="close"
      footer={
        showFooter && (
          <SaveFooter
            form={form}
            label={saveLabel}
            validationMessage={validationMessage}
            onSave={onSave}
          />
        )
      }
      {...screenProps}
    >
      {children}
      <PickerPermissionSheet {...form.permissionSheetProps} />
      <DeleteCameraItemSheet form={form} />
      <ConfirmSheet
        {...leaveSheetProps}
        title="Finish this later?"
        message={leaveMessage}
        confirmVariant="dangerTonal"
        onConfirm={handleDiscard}
      >
        <Button label="Keep as a draft" onPress={leaveScreen} />
      </ConfirmSheet>
    </Screen>
  );
};

export default DraftScreen;
