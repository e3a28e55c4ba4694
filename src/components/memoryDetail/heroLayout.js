import { useWindowDimensions } from 'react-native';

import { RADIUS } from '../../constants/theme';

const PORTRAIT_HEIGHT_TO_WIDTH = 1.12;
const LANDSCAPE_HEIGHT_TO_WIDTH = 0.9;
const MAX_WINDOW_HEIGHT_FRACTION = 0.56;

/** The details card covers this much of the hero's lower edge with its rounded corners. */
export const HERO_OVERLAP = RADIUS.card;

/** The hero is shorter when every item of `media` is in landscape. */
export const useHeroSize = (media = []) => {
  const { width, height } = useWindowDimensions();
  const isLandscape = media.length > 0 && media.every((item) => item.width > item.height);
  const preferredHeight =
    width * (isLandscape ? LANDSCAPE_HEIGHT_TO_WIDTH : PORTRAIT_HEIGHT_TO_WIDTH);
  return {
    width,
    height: Math.round(Math.min(preferredHeight, height * MAX_WINDOW_HEIGHT_FRACTION)),
  };
};
