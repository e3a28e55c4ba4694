import { useNavigation } from '@react-navigation/native';

import { useUnreadCount } from '../../hooks/useNotifications';
import RoundIconButton from '../RoundIconButton';

/** The bell that opens the inbox, with the number of unread notifications. */
const InboxButton = () => {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  return (
    <RoundIconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
};

export default InboxButton;
