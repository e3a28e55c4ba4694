import Button from '../../components/Button';
import DateField from '../../components/DateField';
import ListCard from '../../components/ListCard';
import DayGroupCard from '../../components/memoryForm/DayGroupCard';
import DestinationCard from '../../components/memoryForm/DestinationCard';
import DraftNotices from '../../components/memoryForm/DraftNotices';
import ItemsField from '../../components/memoryForm/ItemsField';
import MemoryTypeField from '../../components/memoryForm/MemoryTypeField';
import NewMemoryBoundary from '../../components/memoryForm/NewMemoryBoundary';
import NewMemoryScreenFrame from '../../components/memoryForm/NewMemoryScreenFrame';
import StoryField from '../../components/memoryForm/StoryField';
import SwitchRow from '../../components/SwitchRow';
import { MAX_ITEMS_PER_MEMORY } from '../../constants/media';
import { useNewMemoryForm } from '../../hooks/useNewMemoryForm';
import { useToday } from '../../hooks/useToday';
import { resolveTakenOn } from '../../uploads/captureDate';
import { listCaptureDates, listReviewGroups } from '../../uploads/dayGroups';
import { FORM_KEYS, hasDraftContent, isSplitDraft } from '../../uploads/drafts';
import { formatDate } from '../../utils/dates';

const TITLE = 'New memory';

const DATE_SOURCE_HINTS = {
  user: 'Date you chose',
  image: 'Date from the photo',
  video: 'Date from the video',
  missing: 'No date in the file, so we used today',
  today: 'Today',
};

const AddMemoryForm = ({ navigation, route }) => {
  const today = useToday();
  const form = useNewMemoryForm({
    formKey: FORM_KEYS.add,
    params: route.params,
    onSaved: () => navigation.goBack(),
  });
  const { draft, updateDraft } = form;
  const takenOn = resolveTakenOn(draft, today);
  const dayCount = listCaptureDates(draft.items).length;
  const isSplit = isSplitDraft(draft);
  const storyDate = isSplit && draft.items[0].capturedOn;
  const isImportOffered = draft.type !== 'note' && !draft.takenOn && !hasDraftContent(draft);

  return (
    <NewMemoryScreenFrame form={form} title={TITLE}>
      <MemoryTypeField form={form} />
      <DraftNotices form={form} />
      {(dayCount > 1 || isSplit) && (
        <ListCard>
          <SwitchRow
            icon="calendar-multiple"
            tone="success"
            title="Split by day"
            subtitle={
              isSplit ? 'Each day is its own memory' : `These are from ${dayCount} different days`
            }
            value={isSplit}
            onValueChange={(isSplitByDay) => updateDraft({ isSplitByDay })}
          />
        </ListCard>
      )}
      {isSplit &&
        listReviewGroups(draft.items).map((group) => (
          <DayGroupCard key={group.items[0].id} form={form} group={group} />
        ))}
      {!isSplit && draft.type !== 'note' && (
        <ItemsField
          type={draft.type}
          items={draft.items}
          onPick={(mediaSource) => form.pickItems(mediaSource, MAX_ITEMS_PER_MEMORY)}
          onRemove={form.removeItem}
        />
      )}
      {isImportOffered && (
        <Button
          compact
          variant="text"
          label="Lots to add? Import them by day"
          onPress={() => navigation.replace('ImportByDay', route.params)}
        />
      )}
      <StoryField
        type={draft.type}
        value={draft.story}
        error={form.errors.story}
        hint={storyDate && `The story goes with ${formatDate(storyDate)}.`}
        onChangeText={(story) => updateDraft({ story })}
      />
      <DestinationCard form={form}>
        {!isSplit && (
          <DateField
            variant="row"
            label="Date"
            value={takenOn.date}
            hint={DATE_SOURCE_HINTS[takenOn.source]}
            maximumDate={today}
            onChange={(date) => updateDraft({ takenOn: date })}
          />
        )}
      </DestinationCard>
    </NewMemoryScreenFrame>
  );
};

const AddMemoryScreen = (props) => (
  <NewMemoryBoundary title={TITLE}>
    <AddMemoryForm {...props} />
  </NewMemoryBoundary>
);

export default AddMemoryScreen;
