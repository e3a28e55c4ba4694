import { useToday } from '../../hooks/useToday';
import DateField from '../DateField';
import ListCard from '../ListCard';
import AlbumRow from './AlbumRow';
import DraftNotices from './DraftNotices';
import ItemsField from './ItemsField';
import StoryField from './StoryField';
import VisibilityRow from './VisibilityRow';

/** The fields of a form that edits one memory of `child`. `children` go above the story. */
const EditFields = ({ form, child, children }) => {
  const today = useToday();
  const { values, errors, changeField } = form;

  const getFieldProps = (name) => ({
    value: values[name],
    onChange: (value) => changeField(name, value),
  });

  return (
    <>
      <DraftNotices form={form} />
      {values.type !== 'note' && (
        <ItemsField
          type={values.type}
          items={values.items}
          itemCount={form.itemCount}
          canAdd={child.can_add}
          onPick={form.pickItems}
          onRemove={form.removeItem}
        />
      )}
      {children}
      <StoryField
        type={values.type}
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
