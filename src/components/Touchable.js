import { Pressable, StyleSheet } from 'react-native';

/** A `Pressable` with the app's pressed state and the button role by default. */
const Touchable = ({ role = 'button', style, ...pressableProps }) => (
  <Pressable
    role={role}
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});

export default Touchable;
