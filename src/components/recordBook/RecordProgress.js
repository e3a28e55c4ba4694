import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatProgress, getProgress } from '../../utils/recordBook';
import AppText from '../AppText';
import Icon from '../Icon';
import ProgressBar from '../ProgressBar';

const RecordProgress = ({ entries }) => (
  <View style={styles.container}>
    <View style={styles.caption}>
      <Icon name="lock" size={14} color="textSecondary" />
      <AppText variant="bodySmall" color="textSecondary" style={styles.text}>
        {formatProgress(entries)}
      </AppText>
    </View>
    <ProgressBar progress={getProgress(entries)} label="Questions answered" />
  </View>
);

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1 },
});

export default RecordProgress;
