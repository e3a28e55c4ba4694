import Svg from 'react-native-svg';

import { LOGO_VIEW_BOX } from '../constants/logo';
import { Dandelion } from './illustrations/shapes';

/** The dandelion with one seed leaving as a heart, in a square of `size`. */
const Logo = ({ size = 96 }) => (
  <Svg aria-hidden width={size} height={size} viewBox={LOGO_VIEW_BOX}>
    <Dandelion />
  </Svg>
);

export default Logo;
