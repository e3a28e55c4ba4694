import AppText from '../AppText';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import ProgressBar from '../ProgressBar';
import Sheet from '../Sheet';

const describeProgress = (progress) => {
  if (!progress) {
    return 'Gathering your answers…';
  }
  return progress.preparedCount < progress.photoCount
    ? `Preparing photo ${progress.preparedCount + 1} of ${progress.photoCount}…`
    : 'Laying out the pages…';
};

// Gathering the answers and laying out the pages count as one step each.
const getCompletedFraction = (progress) =>
  progress ? (progress.preparedCount + 1) / (progress.photoCount + 2) : 0;

/** Shows the progress or the failure of `useScrapbookExport`, whose result is its props. */
const PdfExportSheet = ({ isExporting, progress, error, startExport, cancelExport }) => (
  <Sheet
    visible={isExporting || error !== null}
    onDismiss={cancelExport}
    swipeToDismiss={false}
    title={error ? 'We couldn’t make the PDF' : 'Making your PDF'}
  >
    {error ? (
      <>
        <ErrorNotice error={error} />
        <Button label="Try again" onPress={startExport} />
      </>
    ) : (
      <>
        <AppText color="textSecondary">{describeProgress(progress)}</AppText>
        <ProgressBar progress={getCompletedFraction(progress)} label="PDF progress" />
      </>
    )}
    <Button variant="secondary" label="Cancel" onPress={cancelExport} />
  </Sheet>
);

export default PdfExportSheet;
