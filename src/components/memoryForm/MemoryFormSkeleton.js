import { RADIUS } from '../../constants/theme';
import ListSkeleton from '../ListSkeleton';
import Skeleton from '../Skeleton';

const MemoryFormSkeleton = () => (
  <>
    <Skeleton height={140} radius={RADIUS.card} />
    <Skeleton height={120} radius={RADIUS.card} />
    <ListSkeleton rowCount={3} />
  </>
);

export default MemoryFormSkeleton;
