import { VISIBILITIES } from '../../constants/visibility';
import { useAudience } from '../../hooks/useAudience';
import { useDisclosure } from '../../hooks/useDisclosure';
import ListRow from '../ListRow';
import OptionSheet from '../OptionSheet';

const LABEL = 'Who can see it';

const ParentVisibilityRow = ({ albumChildren, value, onChange, ...rowProps }) => {
  const sheet = useDisclosure();
  const describeAudience = useAudience(albumChildren);
  const options = Object.entries(VISIBILITIES).map(([visibility, { label, icon }]) => ({
    value: visibility,
    label,
    icon,
    tone: 'accent',
    description: describeAudience(visibility),
  }));

  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={describeAudience(value) ?? LABEL}
        label={`${LABEL}, ${rowProps.title}`}
        accessibilityHint={describeAudience(value)}
        onPress={sheet.open}
      />
      <OptionSheet
        visible={sheet.visible}
        onDismiss={sheet.close}
        title={`${LABEL}?`}
        subtitle="Parents can always see every memory."
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
};

/** Shows a memory's audience among the members of `albumChildren`. Only a parent can change it. */
const VisibilityRow = ({ albumChildren, value, onChange }) => {
  const rowProps = {
    icon: VISIBILITIES[value].icon,
    tone: 'accent',
    title: VISIBILITIES[value].label,
  };

  return albumChildren.every((child) => child.role === 'parent') ? (
    <ParentVisibilityRow
      albumChildren={albumChildren}
      value={value}
      onChange={onChange}
      {...rowProps}
    />
  ) : (
    <ListRow {...rowProps} subtitle="A parent can change who sees it" />
  );
};

export default VisibilityRow;
