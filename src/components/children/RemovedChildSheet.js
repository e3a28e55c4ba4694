import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { acknowledgeChildRemoval, useRemovedChildStore } from '../../stores/removedChildStore';
import AppText from '../AppText';
import Button from '../Button';
import Sheet from '../Sheet';

/** Explains why the tabs have changed to another child, or to Add Child. */
const RemovedChildSheet = () => {
  const childName = useRemovedChildStore((state) => state.childName);
  const isFocused = useIsFocused();

  // This unmounts at sign-out, and the next account must not see childName.
  useEffect(() => acknowledgeChildRemoval, []);

  return (
    <Sheet
      visible={isFocused && childName !== null}
      title="No longer available"
      onDismiss={acknowledgeChildRemoval}
    >
      <AppText color="textSecondary">
        {`${childName}’s album has been deleted, or it’s no longer shared with you. Anything you hadn’t sent is still on this phone, under Settings.`}
      </AppText>
      <Button label="OK" onPress={acknowledgeChildRemoval} />
    </Sheet>
  );
};

export default RemovedChildSheet;
