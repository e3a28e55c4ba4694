import { useLikersQuery } from '../../hooks/useLikes';
import { formatAuthorName } from '../../utils/memoryLabels';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import ListSkeleton from '../ListSkeleton';
import QueryErrorNotice from '../QueryErrorNotice';
import AuthorAvatar from './AuthorAvatar';

const LikerList = ({ memoryId }) => {
  const { data: likers, error, refetch } = useLikersQuery(memoryId);

  if (!likers) {
    return error ? (
      <QueryErrorNotice error={error} onRetry={refetch} />
    ) : (
      <ListSkeleton rowCount={2} />
    );
  }
  return (
    <ListCard>
      {likers.map((liker) => (
        <ListRow
          key={liker.id}
          title={formatAuthorName(liker)}
          left={<AuthorAvatar author={liker} />}
        />
      ))}
    </ListCard>
  );
};

export default LikerList;
