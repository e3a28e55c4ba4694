import QueryBoundary from '../../components/QueryBoundary';
import AnswerEditor from '../../components/recordBook/AnswerEditor';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import { RADIUS } from '../../constants/theme';
import { useChild } from '../../hooks/useChildren';
import { useRecordBookQuery } from '../../hooks/useRecordBook';

const RecordAnswerScreen = ({ navigation, route }) => {
  const { childId, questionId } = route.params;
  const child = useChild(childId);
  const recordBookQuery = useRecordBookQuery(childId);
  const entry = recordBookQuery.data?.find(({ id }) => id === questionId);

  if (entry) {
    return <AnswerEditor child={child} entry={entry} onDone={navigation.goBack} />;
  }

  const skeleton = (
    <>
      <Skeleton width="80%" height={26} />
      <Skeleton height={160} radius={RADIUS.card} />
      <Skeleton height={52} radius={RADIUS.control} />
    </>
  );

  return (
    <Screen title="Record book">
      <QueryBoundary query={recordBookQuery} skeleton={skeleton}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
};

export default RecordAnswerScreen;
