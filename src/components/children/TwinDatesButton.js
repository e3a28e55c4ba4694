import { StyleSheet } from 'react-native';

import { useCachedChildren } from '../../hooks/useChildren';
import { getChildFormValues } from '../../schemas/childSchema';
import Button from '../Button';

const SHARED_FIELD_NAMES = ['isBorn', 'birthDate', 'dueDate'];

/** Copies the dates of the user's last own child into the form. Renders nothing without one. */
const TwinDatesButton = ({ setValue }) => {
  const sibling = useCachedChildren()?.findLast(({ role }) => role === 'parent');

  if (!sibling) {
    return null;
  }
  const handlePress = () => {
    const values = getChildFormValues(sibling);
    SHARED_FIELD_NAMES.forEach((name) => setValue(name, values[name], { shouldValidate: true }));
  };

  return (
    <Button
      compact
      variant="secondary"
      icon="account-multiple-outline"
      label={`${sibling.name}’s twin? Use the same dates`}
      onPress={handlePress}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});

export default TwinDatesButton;
