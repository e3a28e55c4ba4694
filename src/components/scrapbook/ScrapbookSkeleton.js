import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Skeleton from '../Skeleton';
import BookPage from './BookPage';

const ScrapbookSkeleton = () => (
  <View style={styles.container}>
    <BookPage contentStyle={styles.content}>
      <Skeleton width="86%" height={200} />
      <Skeleton width="30%" height={14} />
      <Skeleton width="50%" height={36} />
      <Skeleton width="64%" height={18} />
    </BookPage>
  </View>
);

const styles = StyleSheet.create({
  container: { flex: 1, paddingTop: SPACING.md, paddingBottom: 76, paddingHorizontal: 20 },
  content: { alignItems: 'center', justifyContent: 'center' },
});

export default ScrapbookSkeleton;
