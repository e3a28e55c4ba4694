import { StyleSheet, View } from 'react-native';

import { getSectionStyle } from '../../constants/recordSections';
import { buildPageText, isLongText } from '../../utils/recordBook';
import AppText from '../AppText';
import Icon from '../Icon';
import Logo from '../Logo';
import FramedPhoto from '../recordBook/FramedPhoto';
import BookPage from './BookPage';
import PageCaption from './PageCaption';

const EntryPage = ({ entry: { section, prompt, order, answer }, photoBounds, isCompact }) => {
  const { text, dateLine } = buildPageText(answer);
  const isLong = isLongText(text);
  const isQuoted = !answer.photo && !isLong;

  return (
    <BookPage>
      <View style={styles.heading}>
        <PageCaption color={getSectionStyle(section).tone}>{section}</PageCaption>
        <AppText role="heading" variant={isCompact ? 'titleSmall' : 'title'} align="center">
          {prompt}
        </AppText>
      </View>
      <View style={styles.body}>
        {answer.photo && (
          <FramedPhoto
            photo={answer.photo}
            label={`Photo for: ${prompt}`}
            tiltDegrees={order % 2 === 0 ? -2 : 2}
            {...photoBounds}
          />
        )}
        {isQuoted && <Icon name="format-quote-open" size={56} color="tape" />}
        {Boolean(text) && (
          <AppText
            variant="keepsake"
            align={isLong ? 'auto' : 'center'}
            style={[
              styles.text,
              (isLong || isCompact) && styles.smallText,
              isQuoted && styles.quotedText,
            ]}
          >
            {text}
          </AppText>
        )}
        {Boolean(dateLine) && (
          <AppText variant="bodySmall" color="textSecondary">
            {dateLine}
          </AppText>
        )}
        <Logo size={40} />
      </View>
    </BookPage>
  );
};

const styles = StyleSheet.create({
  heading: { gap: 6 },
  body: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10 },
  text: { alignSelf: 'stretch' },
  smallText: { fontSize: 16, lineHeight: 24 },
  quotedText: { fontSize: 22, lineHeight: 32 },
});

export default EntryPage;
