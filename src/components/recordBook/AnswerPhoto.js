import MediaImage from '../media/MediaImage';

/** A photo from the server, or a draft's `{ id, local_uri }`. Other props go to the image. */
const AnswerPhoto = ({ photo, isThumbnail = false, ...imageProps }) => (
  <MediaImage media={{ ...photo, kind: 'image' }} isFullSize={!isThumbnail} {...imageProps} />
);

export default AnswerPhoto;
