import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { FLOATING_BUTTON_CLEARANCE, SPACING } from '../../constants/theme';
import QueryErrorNotice from '../QueryErrorNotice';

/** The end of a paged list: the next page's progress or error, and space for a floating button. */
const PagedListFooter = ({ isLoading, error, onRetry }) => (
  <View style={styles.footer}>
    {isLoading && <ActivityIndicator accessibilityLabel="Loading more" />}
    {!isLoading && error && <QueryErrorNotice error={error} onRetry={onRetry} />}
  </View>
);

const styles = StyleSheet.create({
  footer: { padding: SPACING.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});

export default PagedListFooter;
