import Svg from 'react-native-svg';

import { Dandelion } from './illustrations/shapes';

/** The dandelion with one seed leaving as a heart, in a square of `size`. */
const Logo = ({ size = 96 }) => (
  <Svg aria-hidden width={size} height={size} viewBox="-39 -31 78 78">
    <Dandelion />
  </Svg>
);

export default Logo;
