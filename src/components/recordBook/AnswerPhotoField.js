import { StyleSheet, useWindowDimensions } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import AppText from '../AppText';
import Icon from '../Icon';
import PhotoPickerSheets from '../PhotoPickerSheets';
import Touchable from '../Touchable';
import FramedPhoto from './FramedPhoto';

const MAX_PHOTO_HEIGHT = 136;
const HORIZONTAL_INSET = 96;

const AnswerPhotoField = ({ photo, onPick, onRemove }) => {
  const styles = useThemedStyles(createStyles);
  const { width } = useWindowDimensions();
  const picker = useDisclosure();
  const label = photo ? 'Change photo' : 'Add a photo';

  return (
    <>
      <Touchable
        aria-label={label}
        onPress={picker.open}
        style={[styles.field, !photo && styles.empty]}
      >
        {photo ? (
          <FramedPhoto
            photo={photo}
            maxWidth={width - HORIZONTAL_INSET}
            maxHeight={MAX_PHOTO_HEIGHT}
            tiltDegrees={-2}
          />
        ) : (
          <Icon name="camera-plus-outline" size={28} color="primary" />
        )}
        <AppText variant="label" color="primary">
          {label}
        </AppText>
      </Touchable>
      <PhotoPickerSheets
        visible={picker.visible}
        onDismiss={picker.close}
        title="Photo for this page"
        onPick={onPick}
        onRemove={photo ? onRemove : undefined}
      />
    </>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    field: { alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.xs },
    empty: {
      padding: SPACING.xl,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.primary,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
  });

export default AnswerPhotoField;
