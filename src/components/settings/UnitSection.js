import { useUserSetting } from '../../hooks/useAccount';
import SectionTitle from '../SectionTitle';
import SegmentedControl from '../SegmentedControl';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'kg and cm' },
  { value: 'imperial', label: 'lb, oz and in' },
];

const UnitSection = () => {
  const [unitSystem, setUnitSystem] = useUserSetting('unit_system');

  return (
    <>
      <SectionTitle>Units</SectionTitle>
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={unitSystem}
        onChange={setUnitSystem}
      />
    </>
  );
};

export default UnitSection;
