import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import AppText from './AppText';
import Illustration from './Illustration';

/** The centred question above a short form. A short window leaves out the `illustration`. */
const StepHeading = ({ illustration, title, message }) => {
  const isShortWindow = useIsShortWindow();

  return (
    <View style={styles.heading}>
      {illustration && !isShortWindow && <Illustration name={illustration} width={250} />}
      <AppText
        role="heading"
        variant={isShortWindow ? 'title' : 'titleLarge'}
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
