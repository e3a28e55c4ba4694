import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { buildCover, formatScrapbookTitle } from '../../utils/recordBook';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Logo from '../Logo';
import AnswerPhoto from './AnswerPhoto';
import PhotoFrame from './PhotoFrame';
import RecordProgress from './RecordProgress';

const PHOTO_TO_WINDOW_WIDTH_RATIO = 0.24;
const MAX_PHOTO_WIDTH = 104;

const ScrapbookCard = ({ child, entries, onOpen }) => {
  const styles = useThemedStyles(createStyles);
  const windowWidth = useWindowDimensions().width;
  const isLargeText = useIsLargeText();
  const { photo, isNameLong } = buildCover(child, entries);
  const width = Math.min(windowWidth * PHOTO_TO_WINDOW_WIDTH_RATIO, MAX_PHOTO_WIDTH);

  return (
    <Card style={[styles.card, !isLargeText && styles.inlineCard]}>
      <PhotoFrame compact tiltDegrees={-4}>
        {photo ? (
          <AnswerPhoto isThumbnail photo={photo} style={[styles.photo, { width }]} />
        ) : (
          <View style={[styles.photo, styles.logo, { width }]}>
            <Logo size={width - SPACING.md} />
          </View>
        )}
      </PhotoFrame>
      <View style={isLargeText ? styles.stackedDetails : styles.inlineDetails}>
        <AppText role="heading" variant="titleSmall">
          {isNameLong ? 'Scrapbook' : formatScrapbookTitle(child)}
        </AppText>
        <RecordProgress entries={entries} />
        <Button compact label="Open scrapbook" onPress={onOpen} style={styles.button} />
      </View>
    </Card>
  );
};

const createStyles = ({ art }) =>
  StyleSheet.create({
    card: { alignItems: 'center', gap: SPACING.lg },
    inlineCard: { flexDirection: 'row' },
    photo: { aspectRatio: 0.94 },
    logo: { alignItems: 'center', justifyContent: 'center', backgroundColor: art.roseTint },
    inlineDetails: { flex: 1 },
    stackedDetails: { alignSelf: 'stretch' },
    button: { marginTop: SPACING.md },
  });

export default ScrapbookCard;
