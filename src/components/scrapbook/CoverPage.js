import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import AppText from '../AppText';
import Logo from '../Logo';
import FramedPhoto from '../recordBook/FramedPhoto';
import BookPage from './BookPage';
import PageCaption from './PageCaption';

const CoverPage = ({ cover, photoBounds }) => (
  <BookPage contentStyle={styles.content}>
    {cover.photo ? (
      <FramedPhoto photo={cover.photo} label="Cover photo" tiltDegrees={-3} {...photoBounds} />
    ) : (
      <Logo size={140} />
    )}
    <View style={styles.titles}>
      <PageCaption>{cover.caption}</PageCaption>
      <AppText role="heading" variant={cover.isNameLong ? 'title' : 'display'} align="center">
        {cover.name}
      </AppText>
      <AppText variant="keepsake" color="textSecondary" align="center">
        {cover.dateLine}
      </AppText>
    </View>
  </BookPage>
);

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  titles: { alignSelf: 'stretch', gap: SPACING.xs },
});

export default CoverPage;
