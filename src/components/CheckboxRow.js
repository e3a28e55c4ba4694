import Icon from './Icon';
import ListRow from './ListRow';

/** A `ListRow` that is one checkbox. */
const CheckboxRow = ({ checked, ...rowProps }) => (
  <ListRow
    role="checkbox"
    aria-checked={checked}
    right={
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={checked ? 'primary' : 'outlineStrong'}
      />
    }
    {...rowProps}
  />
);

export default CheckboxRow;
