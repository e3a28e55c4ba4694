import { RADIUS } from '../../constants/theme';
import AnswerPhoto from './AnswerPhoto';

const PhotoTile = ({ photo, size = 44, label }) => (
  <AnswerPhoto
    isThumbnail
    photo={photo}
    label={label}
    style={{ width: size, height: size, borderRadius: RADIUS.control }}
  />
);

export default PhotoTile;
