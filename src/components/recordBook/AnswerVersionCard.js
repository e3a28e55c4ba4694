import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatDate } from '../../utils/dates';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import PhotoTile from './PhotoTile';

const AnswerVersionCard = ({ title, text, date, photo, ...buttonProps }) => (
  <Card style={styles.card}>
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {date ? formatDate(date) : 'No date'}
        </AppText>
      </View>
      {photo && <PhotoTile photo={photo} size={48} label={`Photo in ${title}`} />}
    </View>
    {Boolean(text) && (
      <AppText selectable variant="keepsake">
        {text}
      </AppText>
    )}
    <Button compact variant="tonal" {...buttonProps} />
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});

export default AnswerVersionCard;
