import { useToday } from '../../hooks/useToday';
import DateField from '../DateField';
import ListCard from '../ListCard';
import AlbumRow from './AlbumRow';
import DraftNotices from './DraftNotices';
import ItemsField from './ItemsField';
import StoryField from './StoryField';
import VisibilityRow from './VisibilityRow';

/** The fields of a `useMemoryFields` form. `children` go above the story. */
const EditFields = ({ form, children }) => {
  const today = useToday();
  const { values, errors, savedType, child, itemCount, changeField } = form;
  const becomesNote = savedType !== 'note' && itemCount === 0 && !errors.items;

  const getFieldProps = (name) => ({
    value: values[name],
    onChange: (value) => changeField(name, value),
  });

  return (
    <>
      <DraftNotices form={form} />
      <ItemsField
        type={savedType}
        items={values.items}
        itemCount={itemCount}
        canAdd={child.can_add}
        onPick={form.pickItems}
        onRemove={form.removeItem}
      />
      {children}
      <StoryField
        type={itemCount === 0 ? savedType : values.type}
        hint={becomesNote && 'With only words, this becomes a note.'}
        value={values.story}
        error={errors.story}
        onChangeText={(story) => changeField('story', story)}
      />
      <ListCard>
        <DateField variant="row" label="Date" maximumDate={today} {...getFieldProps('taken_on')} />
        <AlbumRow child={child} {...getFieldProps('album_id')} />
        <VisibilityRow albumChildren={[child]} {...getFieldProps('visibility')} />
      </ListCard>
    </>
  );
};

export default EditFields;
