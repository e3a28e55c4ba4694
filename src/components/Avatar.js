import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../constants/theme';
import { getInitial } from '../utils/text';
import AppText from './AppText';

const AVATAR_TONES = ['warning', 'success', 'accent', 'note', 'primary'];

const getInitialTone = (initial) =>
  AVATAR_TONES[(initial.codePointAt(0) ?? 0) % AVATAR_TONES.length];

/** The initial of `name` on a disc. Without `tone`, a name always gets the same tint. */
const Avatar = ({ name, size = 44, tone, style }) => {
  const initial = getInitial(name);
  const { foreground, background } = useTheme().tones[tone ?? getInitialTone(initial)];

  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: background }, style]}
    >
      <AppText
        variant="bodyStrong"
        allowFontScaling={false}
        style={{ color: foreground, fontSize: size * 0.4, lineHeight: size * 0.56 }}
      >
        {initial}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});

export default Avatar;
