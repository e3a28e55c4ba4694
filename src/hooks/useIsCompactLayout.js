import { useWindowDimensions } from 'react-native';

const REGULAR_WINDOW_WIDTH = 390;

/** Whether a line holds less text than usual, because of a small phone or large text. */
export const useIsCompactLayout = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_WINDOW_WIDTH;
};
