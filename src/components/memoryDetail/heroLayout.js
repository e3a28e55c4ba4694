import { useWindowDimensions } from 'react-native';

import { RADIUS } from '../../constants/theme';

const HERO_HEIGHT_TO_WIDTH = 1.12;
const MAX_HERO_WINDOW_FRACTION = 0.56;

/** The details card covers this much of the hero's lower edge with its rounded corners. */
export const HERO_OVERLAP = RADIUS.card;

export const useHeroSize = () => {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height: Math.round(Math.min(width * HERO_HEIGHT_TO_WIDTH, height * MAX_HERO_WINDOW_FRACTION)),
  };
};
