import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import AppText from './AppText';
import Button from './Button';
import Illustration from './Illustration';

/** An illustration, a title, one sentence and one action, centred in the available space. */
const EmptyState = ({ illustration, title, message, actionLabel, onAction, children }) => {
  const isShortWindow = useIsShortWindow();
  // The window sets the width, so that it is the same on screens with and without padding.
  const width = useWindowDimensions().width - 2 * SPACING.xl;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <Illustration name={illustration} width={isShortWindow ? 200 : 310} />
      <View style={[styles.text, { width }]}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      <View style={[styles.actions, { width }]}>
        {Boolean(actionLabel) && <Button label={actionLabel} onPress={() => onAction()} />}
        {children}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  text: { maxWidth: 300, gap: SPACING.sm },
  actions: { maxWidth: 294, gap: SPACING.sm, marginTop: SPACING.sm },
});

export default EmptyState;
