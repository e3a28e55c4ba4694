import { useController } from 'react-hook-form';

import ListCard from '../ListCard';
import RadioRow from '../RadioRow';

const SEX_OPTIONS = [
  { value: 'girl', title: 'Girl', icon: 'gender-female', tone: 'accent' },
  { value: 'boy', title: 'Boy', icon: 'gender-male', tone: 'primary' },
  { value: 'unspecified', title: 'A surprise, or rather not say', icon: 'creation', tone: 'note' },
];

const ChildSexField = ({ control }) => {
  const {
    field: { value: sex, onChange },
  } = useController({ control, name: 'sex' });

  return (
    <ListCard role="radiogroup" aria-label="Sex">
      {SEX_OPTIONS.map(({ value, ...rowProps }) => (
        <RadioRow
          key={value}
          selected={value === sex}
          onPress={() => onChange(value)}
          {...rowProps}
        />
      ))}
    </ListCard>
  );
};

export default ChildSexField;
