import { formatAuthorName } from '../../utils/memoryLabels';
import Avatar from '../Avatar';

export const AUTHOR_AVATAR_SIZE = 36;

const AuthorAvatar = ({ author }) => (
  <Avatar
    name={formatAuthorName(author)}
    size={AUTHOR_AVATAR_SIZE}
    tone={author.is_former_member ? 'neutral' : undefined}
  />
);

export default AuthorAvatar;
