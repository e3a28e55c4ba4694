import { StyleSheet, View } from 'react-native';

import { ROLES } from '../../constants/roles';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { showToast } from '../../stores/toastStore';
import { buildInviteShareContent, formatInviteCode, formatInviteExpiry } from '../../utils/invites';
import AppText from '../AppText';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';

/** An open invite's code and link, with the buttons that copy and share them. */
const InviteCard = ({ child, invite }) => {
  const styles = useThemedStyles(createStyles);
  const { clipboard, sharing } = useDevice();
  const { label, icon, tone } = ROLES[invite.role];
  const formattedCode = formatInviteCode(invite.code);

  const copyText = async (text, confirmation) => {
    await clipboard.copyText(text);
    showToast(confirmation);
  };

  return (
    <Card style={styles.card}>
      <View style={styles.codeBox}>
        <View>
          <Badge label={`${label} invite`} icon={icon} tone={tone} />
        </View>
        <AppText
          selectable
          variant="titleLarge"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.code}
        >
          {formattedCode}
        </AppText>
        <AppText
          selectable
          variant="caption"
          color="textSecondary"
          align="center"
          style={styles.url}
        >
          {invite.url}
        </AppText>
      </View>
      <AppText variant="bodySmall" color="textSecondary" align="center">
        Works for one person, until {formatInviteExpiry(invite)}.
      </AppText>
      <Button
        icon="share-variant"
        label="Share invite"
        onPress={() => sharing.shareText(buildInviteShareContent(invite, child))}
      />
      <View style={styles.copyButtons}>
        <Button
          compact
          variant="tonal"
          label="Copy code"
          onPress={() => copyText(formattedCode, 'Code copied')}
          style={styles.copyButton}
        />
        <Button
          compact
          variant="tonal"
          label="Copy link"
          onPress={() => copyText(invite.url, 'Link copied')}
          style={styles.copyButton}
        />
      </View>
    </Card>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { gap: SPACING.md },
    codeBox: {
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.sm,
      paddingVertical: SPACING.lg,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outlineStrong,
      backgroundColor: colors.background,
    },
    code: { letterSpacing: 3 },
    url: { alignSelf: 'stretch' },
    copyButtons: { flexDirection: 'row', gap: SPACING.sm },
    copyButton: { flex: 1 },
  });

export default InviteCard;
