import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useCommentDraft } from '../../hooks/useCommentDraft';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { commentBodySchema } from '../../schemas/commentSchema';
import { getErrorMessage } from '../../utils/getErrorMessage';
import RoundIconButton from '../RoundIconButton';
import TextField from '../TextField';

const CommentComposer = ({ memoryId, onSent }) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { haptics } = useDevice();
  const { text, setText, sendComment, isSending, sendError } = useCommentDraft(memoryId);
  const { data: body, error: validationError } = commentBodySchema.safeParse(text);

  const handleSent = () => {
    haptics.playLightImpact();
    onSent();
  };

  return (
    <View style={[styles.composer, { paddingBottom: insets.bottom + SPACING.sm }]}>
      <TextField
        label="Add a comment"
        hideLabel
        multiline
        value={text}
        onChangeText={setText}
        error={validationError?.issues[0].message ?? (sendError && getErrorMessage(sendError))}
        hint={isOnline ? undefined : 'You’re offline. Likes and comments need a connection.'}
        style={styles.field}
        inputStyle={styles.input}
      />
      <RoundIconButton
        variant="plain"
        icon="send"
        color="primary"
        label="Send comment"
        loading={isSending}
        disabled={!body}
        onPress={() => sendComment(body, { onSuccess: handleSent })}
        style={styles.sendButton}
      />
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    composer: {
      flexDirection: 'row',
      gap: SPACING.xs,
      paddingTop: SPACING.sm,
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.sm,
      borderTopWidth: 1,
      borderTopColor: colors.outline,
      backgroundColor: colors.surface,
    },
    field: { flex: 1 },
    input: {
      minHeight: 0,
      maxHeight: 120,
      paddingTop: 14,
      borderRadius: RADIUS.card - 1,
      backgroundColor: colors.surfaceVariant,
    },
    sendButton: { marginTop: SPACING.xs },
  });

export default CommentComposer;
