import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import AppText from './AppText';

/** A string that screen readers announce when it appears. On a phone, the role alone is silent. */
const AlertText = ({ children: message, ...textProps }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" {...textProps}>
      {message}
    </AppText>
  );
};

export default AlertText;
