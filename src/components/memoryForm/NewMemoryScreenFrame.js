import { formatSaveLabel } from '../../utils/uploadMessages';
import ChildrenPicker from './ChildrenPicker';
import DraftScreen from './DraftScreen';

/** The frame of a `useNewMemoryForm` form, with its choice of children in the header. */
const NewMemoryScreenFrame = ({ form, ...screenProps }) => (
  <DraftScreen
    form={form}
    saveLabel={formatSaveLabel(form.visibility)}
    validationMessage={form.errors.childIds ?? form.errors.items}
    offlineMessage="You’re offline. This will upload later."
    headerRight={
      <ChildrenPicker
        options={form.writableChildren}
        chosenChildren={form.chosenChildren}
        onChange={(childIds) => form.updateDraft({ childIds })}
      />
    }
    {...screenProps}
  />
);

export default NewMemoryScreenFrame;
