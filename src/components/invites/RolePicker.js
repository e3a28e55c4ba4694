import { ROLES } from '../../constants/roles';
import ListCard from '../ListCard';
import RadioRow from '../RadioRow';

const RolePicker = ({ value, onChange }) => (
  <ListCard role="radiogroup" aria-label="Who is this invite for?">
    {Object.entries(ROLES).map(([role, { label, description, icon, tone }]) => (
      <RadioRow
        key={role}
        selected={role === value}
        label={label}
        accessibilityHint={description}
        icon={icon}
        tone={tone}
        title={label}
        subtitle={description}
        onPress={() => onChange(role)}
      />
    ))}
  </ListCard>
);

export default RolePicker;
