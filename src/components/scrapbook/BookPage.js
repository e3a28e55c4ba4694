import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';

/** One sheet of the scrapbook. Longer content scrolls, and fades out at the bottom edge. */
const BookPage = ({ contentStyle, children }) => {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();

  return (
    <View style={[styles.corners, styles.pageStack]}>
      <View style={[styles.corners, styles.paper]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </ScrollView>
        <LinearGradient colors={[`${colors.paper}00`, colors.paper]} style={styles.fade} />
        <LinearGradient
          colors={[colors.paperEdge, colors.paper]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.spine}
        />
      </View>
    </View>
  );
};

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    corners: {
      flex: 1,
      borderRadius: 6,
      borderTopRightRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
    pageStack: {
      paddingRight: SPACING.xs,
      paddingBottom: SPACING.xs,
      backgroundColor: colors.paperEdge,
      ...shadows.raised,
    },
    paper: { overflow: 'hidden', backgroundColor: colors.paper },
    content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.xxl },
    fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 40, pointerEvents: 'none' },
    spine: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 10, pointerEvents: 'none' },
  });

export default BookPage;
