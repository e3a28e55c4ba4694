import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** `Screen` draws the header, and each screen scrolls inside a card that fills the window. */
export const useStackOptions = () => ({
  headerShown: false,
  cardStyle: { flex: 1 },
  // A detached screen can get display: 'none', where FlashList measures every row as 0 high and
  // loses its scroll position.
  detachPreviousScreen: false,
  animation: useReducedMotion() ? 'none' : undefined,
  // Without an animation, the stack would also turn off the back swipe.
  gestureEnabled: Platform.OS === 'ios',
});
