import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import ChildAvatar from '../ChildAvatar';
import Chip from '../Chip';

/** Selects one or several of `options`. An empty `childIds` means all of them. */
const ChildFilter = ({ options, childIds, onChange }) => {
  const toggleChild = (childId) =>
    onChange(
      childIds.includes(childId) ? childIds.filter((id) => id !== childId) : [...childIds, childId],
    );

  return (
    <View style={styles.chips}>
      <Chip label="All children" selected={childIds.length === 0} onPress={() => onChange([])} />
      {options.map((child) => (
        <Chip
          key={child.id}
          label={child.name}
          left={<ChildAvatar child={child} size={28} />}
          selected={childIds.includes(child.id)}
          onPress={() => toggleChild(child.id)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export default ChildFilter;
