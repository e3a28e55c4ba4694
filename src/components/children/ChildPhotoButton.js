import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import ChildAvatar from '../ChildAvatar';
import Icon from '../Icon';
import PhotoPickerSheets from '../PhotoPickerSheets';
import Touchable from '../Touchable';

/** A large avatar that opens the photo picker. `localUri` is a picked photo that is not saved yet. */
const ChildPhotoButton = ({ child, localUri, size, isSaving = false, onPick, onRemove }) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const hasPhoto = Boolean(localUri ?? child.photo);
  const label = hasPhoto ? 'Change photo' : 'Add a photo';
  const picker = useDisclosure();

  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={isSaving}
        disabled={isSaving}
        onPress={picker.open}
        style={styles.ring}
      >
        {localUri ? (
          <Image
            source={{ uri: localUri }}
            style={{ width: size, height: size, borderRadius: size / 2 }}
          />
        ) : (
          <ChildAvatar child={child} size={size} />
        )}
        <View style={styles.badge}>
          {isSaving ? (
            <ActivityIndicator size={18} color={colors.onPrimary} />
          ) : (
            <Icon name="camera" size={20} color="onPrimary" />
          )}
        </View>
      </Touchable>
      <PhotoPickerSheets
        visible={picker.visible}
        onDismiss={picker.close}
        title={label}
        onPick={({ uri }) => onPick(uri)}
        onRemove={hasPhoto ? onRemove : undefined}
      />
    </>
  );
};

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    ring: {
      alignSelf: 'center',
      padding: SPACING.xs,
      borderRadius: RADIUS.round,
      backgroundColor: colors.surface,
      ...shadows.card,
    },
    badge: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      width: 42,
      height: 42,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 3,
      borderColor: colors.surface,
      borderRadius: RADIUS.round,
      backgroundColor: colors.primary,
    },
  });

export default ChildPhotoButton;
