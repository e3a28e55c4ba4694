import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/theme';
import { SheetContext } from '../context/SheetContext';
import AlertText from './AlertText';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** A tinted inline hint with an optional action. The `error` tone reports a failed save. */
const Notice = ({ tone = 'primary', icon, title, message, actionLabel, onAction, style }) => {
  const { foreground, background } = useTheme().tones[tone];
  const sheet = useContext(SheetContext);
  const isError = tone === 'error';
  const MessageText = isError ? AlertText : AppText;

  return (
    <View
      // In a full-height sheet, an error would push the button below it out of view.
      onLayout={isError ? sheet?.scrollToEnd : undefined}
      style={[styles.notice, { backgroundColor: background }, style]}
    >
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')}
        size={20}
        style={{ color: foreground }}
      />
      <View style={styles.content}>
        {Boolean(title) && (
          <AppText variant="label" style={{ color: foreground }}>
            {title}
          </AppText>
        )}
        <MessageText variant="bodySmall" style={{ color: foreground }}>
          {message}
        </MessageText>
        {Boolean(actionLabel) && (
          <Button
            compact
            variant="secondary"
            label={actionLabel}
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: SPACING.md, borderRadius: RADIUS.control },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: SPACING.sm, borderWidth: 0 },
});

export default Notice;
