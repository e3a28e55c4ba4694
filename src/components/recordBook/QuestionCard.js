import { StyleSheet, View } from 'react-native';

import { FONTS, SPACING } from '../../constants/theme';
import { formatDate } from '../../utils/dates';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';
import PhotoTile from './PhotoTile';

const getUnansweredStatus = (hasDraft) => ({
  icon: 'pencil-outline',
  iconColor: 'primary',
  color: 'primary',
  text: hasDraft ? 'Finish your answer' : 'Write an answer',
});

const getAnsweredStatus = (answer) => ({
  icon: 'check-circle',
  iconColor: 'success',
  color: 'textSecondary',
  text: answer.answered_on ? formatDate(answer.answered_on) : 'Answered',
});

const QuestionCard = ({ entry: { prompt, answer }, hasDraft, onPress }) => {
  const status = answer ? getAnsweredStatus(answer) : getUnansweredStatus(hasDraft);
  const label = `${prompt} ${answer ? 'Answered' : 'Not answered'}${hasDraft ? ', has a draft' : ''}`;

  return (
    <Card label={label} onPress={onPress} style={styles.card}>
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{prompt}</AppText>
          {Boolean(answer?.text) && (
            <AppText color="textSecondary" numberOfLines={2} style={styles.excerpt}>
              {answer.text}
            </AppText>
          )}
        </View>
        {answer?.photo && <PhotoTile photo={answer.photo} size={72} />}
      </View>
      <View style={styles.status}>
        <Icon name={status.icon} size={18} color={status.iconColor} />
        <AppText variant="labelMedium" color={status.color} style={styles.statusText}>
          {status.text}
        </AppText>
        {hasDraft && <Badge label="Draft" tone="warning" />}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  content: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
  excerpt: { fontFamily: FONTS.keepsake },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusText: { flex: 1 },
});

export default QuestionCard;
