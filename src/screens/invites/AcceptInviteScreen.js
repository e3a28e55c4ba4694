import { useState } from 'react';
import { StyleSheet } from 'react-native';

import InviteCodeForm from '../../components/invites/InviteCodeForm';
import InvitePreview from '../../components/invites/InvitePreview';
import Screen from '../../components/Screen';
import { OFFLINE_MESSAGES } from '../../constants/offlineMessages';
import { formatInviteCode } from '../../utils/invites';

const AcceptInviteScreen = ({ navigation, route }) => {
  const code = route.params?.code;
  const [typedCode, setTypedCode] = useState('');

  const setCode = (value) => navigation.setParams({ code: value });

  const handleCodeSubmit = (value) => {
    setTypedCode(formatInviteCode(value));
    setCode(value);
  };

  return (
    <Screen
      offlineMessage={OFFLINE_MESSAGES.onlineOnly}
      leading="close"
      background="gradient"
      contentStyle={styles.content}
    >
      {code ? (
        <InvitePreview key={code} code={code} onChangeCode={() => setCode(undefined)} />
      ) : (
        <InviteCodeForm initialCode={typedCode} onSubmit={handleCodeSubmit} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});

export default AcceptInviteScreen;
