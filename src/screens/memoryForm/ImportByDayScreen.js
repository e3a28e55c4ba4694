import { useRef } from 'react';

import EmptyState from '../../components/EmptyState';
import DraftNotices from '../../components/memoryForm/DraftNotices';
import ImportReview from '../../components/memoryForm/ImportReview';
import NewMemoryBoundary from '../../components/memoryForm/NewMemoryBoundary';
import NewMemoryScreenFrame from '../../components/memoryForm/NewMemoryScreenFrame';
import { MAX_ITEMS_PER_IMPORT } from '../../constants/media';
import { MEDIA_LIBRARY } from '../../constants/mediaSources';
import { useNewMemoryForm } from '../../hooks/useNewMemoryForm';
import { FORM_KEYS } from '../../uploads/drafts';

const TITLE = 'Import';

const ImportForm = ({ navigation, route }) => {
  const form = useNewMemoryForm({
    formKey: FORM_KEYS.import,
    params: route.params,
    defaults: { isSplitByDay: true, skipsAddedItems: true },
    onSaved: () => navigation.popTo('Main', { screen: 'Home' }),
  });
  const listRef = useRef(null);
  const hasItems = form.draft.items.length > 0;
  const skippedItemCount = form.draft.items.length - form.itemsToSave.length;

  const handlePick = () => form.pickItems(MEDIA_LIBRARY, MAX_ITEMS_PER_IMPORT + skippedItemCount);

  const handleSave = () => {
    // The first group holds the items that need a date.
    if (form.itemsToSave.some((item) => !item.capturedOn)) {
      listRef.current.scrollToIndex({ index: 0, animated: true });
    }
    form.submitDraft();
  };

  return (
    <NewMemoryScreenFrame
      form={form}
      title={TITLE}
      scroll={false}
      onSave={handleSave}
      showFooter={form.itemsToSave.length > 0 || form.pickProgress !== null}
    >
      {hasItems ? (
        <ImportReview form={form} listRef={listRef} onAddMore={handlePick} />
      ) : (
        <EmptyState
          illustration="import"
          title="Bring in the camera roll"
          message={`Choose up to ${MAX_ITEMS_PER_IMPORT} photos and videos. We’ll make a memory of each day.`}
          actionLabel={form.pickProgress === null && 'Choose from library'}
          onAction={handlePick}
        >
          <DraftNotices form={form} />
        </EmptyState>
      )}
    </NewMemoryScreenFrame>
  );
};

const ImportByDayScreen = (props) => (
  <NewMemoryBoundary title={TITLE}>
    <ImportForm {...props} />
  </NewMemoryBoundary>
);

export default ImportByDayScreen;
