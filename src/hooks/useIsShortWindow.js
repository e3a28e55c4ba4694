import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** Whether decoration has to shrink so that a screen's main action stays in view. */
export const useIsShortWindow = () => useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
