import { useNavigation } from '@react-navigation/native';

import { useUnsentMemoryCount } from '../../hooks/useUploadQueue';
import { formatUnsentMemoryCount } from '../../utils/counts';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import Notice from '../Notice';
import StepHeading from '../StepHeading';

/** What deleting the account erases, and what it leaves with the family. */
const DeletionSummary = () => {
  const navigation = useNavigation();
  const unsentCount = useUnsentMemoryCount();

  return (
    <>
      <StepHeading illustration="unavailable" title="Before you go" />
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-alert"
          message={`${formatUnsentMemoryCount(unsentCount)} on this phone will be lost.`}
          actionLabel="See uploads"
          onAction={() => navigation.navigate('Uploads')}
        />
      )}
      <ListCard>
        <ListRow
          icon="account-remove-outline"
          tone="error"
          title="Your details are erased"
          subtitle="Your name, sign-in and drafts go, here and on the server."
        />
        <ListRow
          icon="exit-to-app"
          tone="warning"
          title="You leave every album"
          subtitle="Coming back would need a new account and a new invite."
        />
        <ListRow
          icon="heart-outline"
          tone="success"
          title="What you shared stays"
          subtitle="Your memories and comments remain with the family, from a “former member”."
        />
      </ListCard>
    </>
  );
};

export default DeletionSummary;
