import { useWindowDimensions } from 'react-native';

const SMALLEST_WINDOW_WIDTH = 320;

/** Whether the text size setting makes a line hold less text than it does on the smallest phone. */
export const useIsLargeText = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SMALLEST_WINDOW_WIDTH;
};
