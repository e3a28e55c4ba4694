import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** Whether decoration has to shrink so that a screen's main action stays in view. */
export const useIsShortWindow = () => {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) < SHORT_WINDOW_HEIGHT;
};
