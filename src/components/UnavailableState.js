import { useNavigation } from '@react-navigation/native';

import { acknowledgeChildRemoval } from '../stores/removedChildStore';
import EmptyState from './EmptyState';

/** Shown in place of something that was deleted, or that the user may no longer see. */
const UnavailableState = ({
  message = 'It may have been deleted, or it’s no longer shared with you.',
}) => {
  const navigation = useNavigation();

  // The screens below this one can be unavailable too.
  const handleHomePress = () => {
    acknowledgeChildRemoval();
    navigation.popTo('Main', { screen: 'Home' });
  };

  return (
    <EmptyState
      illustration="unavailable"
      title="No longer available"
      message={message}
      actionLabel="Go to Home"
      onAction={handleHomePress}
    />
  );
};

export default UnavailableState;
