import { useDisclosure } from '../../hooks/useDisclosure';
import Notice from '../Notice';
import DiscardSheet from '../uploads/DiscardSheet';

/** Says that the form was restored from a draft, and why any picked item was left out. */
const DraftNotices = ({ form }) => {
  const discardSheet = useDisclosure();

  return (
    <>
      {form.isRestored && (
        <Notice
          tone="note"
          icon="history"
          message="We kept your draft from last time."
          actionLabel="Start again"
          onAction={discardSheet.open}
        />
      )}
      {form.hasLongRecording && (
        <Notice
          tone="warning"
          message="Videos can be up to 3 minutes long. This is your only copy, so save it to your phone and trim it there."
        />
      )}
      {Boolean(form.refusalMessage) && <Notice tone="error" message={form.refusalMessage} />}
      <DiscardSheet
        visible={discardSheet.visible}
        onDismiss={discardSheet.close}
        onDiscard={form.discardDraft}
      />
    </>
  );
};

export default DraftNotices;
