import { StyleSheet } from 'react-native';

import InviteCodeForm from '../../components/invites/InviteCodeForm';
import InvitePreview from '../../components/invites/InvitePreview';
import Screen from '../../components/Screen';

const AcceptInviteScreen = ({ navigation, route }) => {
  const code = route.params?.code;

  const setCode = (value) => navigation.setParams({ code: value });

  return (
    <Screen leading="close" background="gradient" contentStyle={styles.content}>
      {code ? (
        <InvitePreview key={code} code={code} onChangeCode={() => setCode(undefined)} />
      ) : (
        <InviteCodeForm onSubmit={setCode} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});

export default AcceptInviteScreen;
