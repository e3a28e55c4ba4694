import { useState } from 'react';

import AnswerPhoto from './AnswerPhoto';
import PhotoFrame from './PhotoFrame';

const DEFAULT_ASPECT_RATIO = 4 / 3;

/** A whole, uncropped photo in a frame that takes its shape once the image has loaded. */
const FramedPhoto = ({ photo, label, maxWidth, maxHeight, tiltDegrees }) => {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const width = Math.min(maxWidth, maxHeight * aspectRatio);

  return (
    <PhotoFrame tiltDegrees={tiltDegrees}>
      <AnswerPhoto
        photo={photo}
        label={label}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={{ width, height: width / aspectRatio }}
      />
    </PhotoFrame>
  );
};

export default FramedPhoto;
