import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import Button from '../../components/Button';
import ErrorState from '../../components/ErrorState';
import LogoDisc from '../../components/LogoDisc';
import Screen from '../../components/Screen';
import { OFFLINE_MESSAGES } from '../../constants/offlineMessages';
import { useChildrenQuery } from '../../hooks/useChildren';

/** Shown after sign-in until the list of children, which decides the first screen, has loaded. */
const ChildrenLoadingScreen = () => {
  const query = useChildrenQuery();
  const navigation = useNavigation();

  if (query.isError) {
    return (
      <Screen offlineMessage={OFFLINE_MESSAGES.onlineOnly} leading="none">
        <ErrorState error={query.error} onRetry={query.refetch}>
          <Button variant="text" label="Settings" onPress={() => navigation.navigate('Settings')} />
        </ErrorState>
      </Screen>
    );
  }

  return (
    <Screen showHeader={false} background="gradient" contentStyle={styles.centered}>
      <LogoDisc />
      <ActivityIndicator aria-label="Opening your album" />
    </Screen>
  );
};

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});

export default ChildrenLoadingScreen;
