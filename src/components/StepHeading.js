import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import AppText from './AppText';
import Illustration from './Illustration';

/** A longer title, which only long names produce, is set in a smaller variant. */
const MAX_LARGE_TITLE_LENGTH = 48;

/** The centred question above a short form. A short window leaves out the `illustration`. */
const StepHeading = ({ illustration, title, message }) => {
  const isShortWindow = useIsShortWindow();
  const largeVariant = isShortWindow ? 'title' : 'titleLarge';

  return (
    <View style={styles.heading}>
      {illustration && !isShortWindow && <Illustration name={illustration} width={250} />}
      <AppText
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'titleSmall' : largeVariant}
        align="center"
        style={styles.text}
      >
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText align="center" style={styles.text}>
          {message}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
  text: { alignSelf: 'stretch', paddingHorizontal: SPACING.sm },
});

export default StepHeading;
