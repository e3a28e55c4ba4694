import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import HeaderTitle from '../../components/HeaderTitle';
import IconTile from '../../components/IconTile';
import QueryBoundary from '../../components/QueryBoundary';
import QuestionCard from '../../components/recordBook/QuestionCard';
import RecordProgress from '../../components/recordBook/RecordProgress';
import Screen from '../../components/Screen';
import { getSectionStyle } from '../../constants/recordSections';
import { SPACING } from '../../constants/theme';
import { useHasAnswerDraft } from '../../hooks/useAnswerDraft';
import { useChild } from '../../hooks/useChildren';
import { useRecordBookQuery } from '../../hooks/useRecordBook';
import { getSectionEntries } from '../../utils/recordBook';

const RecordSectionScreen = ({ navigation, route }) => {
  const { childId, section } = route.params;
  const child = useChild(childId);
  const recordBookQuery = useRecordBookQuery(childId);
  const hasDraft = useHasAnswerDraft(childId);

  const renderEntries = (entries) => (
    <>
      <Card style={styles.summary}>
        <IconTile {...getSectionStyle(section)} />
        <View style={styles.progress}>
          <RecordProgress entries={entries} />
        </View>
      </Card>
      {entries.map((entry) => (
        <QuestionCard
          key={entry.id}
          entry={entry}
          hasDraft={hasDraft(entry)}
          onPress={() => navigation.navigate('RecordAnswer', { childId, questionId: entry.id })}
        />
      ))}
    </>
  );

  return (
    <Screen
      headerLeft={<HeaderTitle title={section} subtitle={child.name} />}
      offlineMessage="You’re offline. Drafts stay on this phone."
      onRefresh={recordBookQuery.refetch}
    >
      <QueryBoundary query={recordBookQuery}>
        {(entries) => renderEntries(getSectionEntries(entries, section))}
      </QueryBoundary>
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progress: { flex: 1 },
});

export default RecordSectionScreen;
