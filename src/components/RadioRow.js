import Icon from './Icon';
import ListRow from './ListRow';

/** A `ListRow` that is one choice of a radio group. */
const RadioRow = ({ selected, ...rowProps }) => (
  <ListRow
    role="radio"
    aria-checked={selected}
    right={
      <Icon
        name={selected ? 'check-circle' : 'circle-outline'}
        color={selected ? 'primary' : 'outlineStrong'}
      />
    }
    {...rowProps}
  />
);

export default RadioRow;
