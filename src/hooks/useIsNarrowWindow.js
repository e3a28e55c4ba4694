import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** Whether a header has to use smaller text to fit beside its buttons. */
export const useIsNarrowWindow = () => useWindowDimensions().width < NARROW_WINDOW_WIDTH;
