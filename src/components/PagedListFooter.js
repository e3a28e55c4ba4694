import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE, SPACING } from '../constants/theme';
import QueryErrorNotice from './QueryErrorNotice';

/** The end of a paged list: the next page's progress or error, and space for a floating button. */
const PagedListFooter = ({ isLoading, error, onRetry }) => {
  const paddingBottom = useSafeAreaInsets().bottom + FLOATING_BUTTON_CLEARANCE;

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {isLoading && <ActivityIndicator accessibilityLabel="Loading more" />}
      {!isLoading && error && <QueryErrorNotice error={error} onRetry={onRetry} />}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { padding: SPACING.lg },
});

export default PagedListFooter;
