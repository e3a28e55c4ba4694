import EmptyState from '../../components/EmptyState';
import QueryBoundary from '../../components/QueryBoundary';
import RoundIconButton from '../../components/RoundIconButton';
import PdfExportSheet from '../../components/scrapbook/PdfExportSheet';
import ScrapbookPager from '../../components/scrapbook/ScrapbookPager';
import ScrapbookSkeleton from '../../components/scrapbook/ScrapbookSkeleton';
import Screen from '../../components/Screen';
import { OFFLINE_MESSAGES } from '../../constants/offlineMessages';
import { useChild } from '../../hooks/useChildren';
import { useRecordBookQuery } from '../../hooks/useRecordBook';
import { useScrapbookExport } from '../../hooks/useScrapbookExport';
import { getAnsweredEntries } from '../../utils/recordBook';

const ScrapbookScreen = ({ navigation, route }) => {
  const { childId } = route.params;
  const child = useChild(childId);
  const recordBookQuery = useRecordBookQuery(childId);
  const pdfExport = useScrapbookExport(childId);
  const answeredEntries = getAnsweredEntries(recordBookQuery.data ?? []);
  const hasPages = answeredEntries.length > 0;

  const shareButton = (
    <RoundIconButton icon="export-variant" label="Share as PDF" onPress={pdfExport.startExport} />
  );

  return (
    <Screen
      offlineMessage={OFFLINE_MESSAGES.viewing}
      title="Scrapbook"
      background="gradient"
      scroll={false}
      headerRight={hasPages && shareButton}
    >
      <QueryBoundary query={recordBookQuery} skeleton={<ScrapbookSkeleton />}>
        {([firstEntry]) =>
          hasPages ? (
            <ScrapbookPager child={child} entries={answeredEntries} />
          ) : (
            <EmptyState
              illustration="scrapbook"
              title="The first page is waiting"
              message={`Each question you answer becomes a page of ${child.name}’s scrapbook.`}
              actionLabel="Answer the first question"
              onAction={() =>
                navigation.navigate('RecordAnswer', { childId, questionId: firstEntry.id })
              }
            />
          )
        }
      </QueryBoundary>
      <PdfExportSheet {...pdfExport} />
    </Screen>
  );
};

export default ScrapbookScreen;
