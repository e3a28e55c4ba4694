import { VISIBILITIES } from '../../constants/visibility';
import DraftScreen from './DraftScreen';
import MoveChildPicker from './MoveChildPicker';

const formatMoveLabel = (child, visibility) =>
  visibility === 'parents'
    ? `Move to ${child.name}, for parents only`
    : `Move and share with ${child.name}’s ${VISIBILITIES[visibility].label}`;

/** The frame of a `useMemoryFields` form, with its choice of child in the header. */
const EditScreenFrame = ({ form, saveLabel, ...screenProps }) => {
  const { child, childOptions, errors, isMoved } = form;

  return (
    <DraftScreen
      form={form}
      saveLabel={isMoved ? formatMoveLabel(child, form.values.visibility) : saveLabel}
      validationMessage={errors.child_id ?? errors.items ?? errors.visibility ?? errors.conflict}
      headerRight={
        (childOptions.length > 1 || 'child_id' in errors) && (
          <MoveChildPicker options={childOptions} chosenChild={child} onChange={form.changeChild} />
        )
      }
      {...screenProps}
    />
  );
};

export default EditScreenFrame;
