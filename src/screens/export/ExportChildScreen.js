import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import ExportContents from '../../components/export/ExportContents';
import ListSkeleton from '../../components/ListSkeleton';
import MutationConfirmSheet from '../../components/MutationConfirmSheet';
import Notice from '../../components/Notice';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import StepHeading from '../../components/StepHeading';
import { OFFLINE_MESSAGES } from '../../constants/offlineMessages';
import { useDevice } from '../../context/DeviceContext';
import { useChild } from '../../hooks/useChildren';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useExportLinkMutation, useExportSummaryQuery } from '../../hooks/useExport';
import { showToast } from '../../stores/toastStore';

const ExportChildScreen = ({ route }) => {
  const child = useChild(route.params.childId);
  const { clipboard, links } = useDevice();
  const summaryQuery = useExportSummaryQuery(child.id);
  // The browser's download manager keeps a large file going after the user leaves the app.
  const downloadMutation = useExportLinkMutation(child.id, links.openUrl);
  const copyMutation = useExportLinkMutation(child.id, clipboard.copyText);
  const copyConfirmation = useDisclosure();

  const heading = (
    <StepHeading
      illustration="export"
      title="Yours to keep"
      message={`${child.name}’s whole album in one ZIP file, with a page that opens in any browser, even offline.`}
    />
  );

  const footer = summaryQuery.data && (
    <>
      <ErrorNotice error={downloadMutation.error} />
      {downloadMutation.isSuccess && (
        <Notice
          tone="success"
          icon="check-circle-outline"
          message="Your browser is downloading the file. Unzip it, then open index.html."
        />
      )}
      <Button
        icon="tray-arrow-down"
        label="Download album"
        loading={downloadMutation.isPending}
        onPress={() => downloadMutation.mutate()}
      />
      <Button
        compact
        variant="text"
        label="Download on a computer instead"
        onPress={copyConfirmation.open}
      />
    </>
  );

  return (
    <Screen offlineMessage={OFFLINE_MESSAGES.onlineOnly} title="Export" footer={footer}>
      <QueryBoundary
        query={summaryQuery}
        skeleton={
          <>
            {heading}
            <ListSkeleton />
          </>
        }
      >
        {(summary) => (
          <>
            {heading}
            <ExportContents summary={summary} />
          </>
        )}
      </QueryBoundary>
      <MutationConfirmSheet
        mutation={copyMutation}
        visible={copyConfirmation.visible}
        onDismiss={copyConfirmation.close}
        destructive={false}
        title="Download on a computer"
        message={`Open the link on your computer within 10 minutes. Until then, anyone who has it can download ${child.name}’s whole album, so send it only to yourself.`}
        confirmLabel="Copy link"
        onSuccess={() => showToast('Link copied')}
      />
    </Screen>
  );
};

export default ExportChildScreen;
