import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLikeMutation } from '../../hooks/useLikes';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { showToast } from '../../stores/toastStore';
import { formatCount } from '../../utils/counts';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { formatLikers } from '../../utils/memoryLabels';
import AppText from '../AppText';
import Icon from '../Icon';
import Sheet from '../Sheet';
import Touchable from '../Touchable';
import LikerList from './LikerList';

const PULSE_SCALE = 1.35;
const PULSE_TIMING = { duration: 120 };

const LikeRow = ({ memory }) => {
  const styles = useThemedStyles(createStyles);
  const { haptics } = useDevice();
  const likeMutation = useLikeMutation(memory.id);
  const likersSheet = useDisclosure();
  const heartScale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: heartScale.get() }] }));
  const hasLikes = memory.like_count > 0;

  const handleLikePress = () => {
    haptics.playLightImpact();
    if (!memory.is_liked) {
      heartScale.set(
        withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)),
      );
    }
    likeMutation.mutate(!memory.is_liked, {
      onError: (error) => showToast(getErrorMessage(error)),
    });
  };

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${memory.is_liked ? 'Unlike' : 'Like'}, ${formatCount(memory.like_count, 'like')}`}
        onPress={handleLikePress}
        style={styles.likeButton}
      >
        <Animated.View style={heartStyle}>
          <Icon name={memory.is_liked ? 'heart' : 'heart-outline'} size={22} color="accent" />
        </Animated.View>
        <AppText variant="bodyStrong" color="onAccentContainer">
          {hasLikes ? memory.like_count : 'Like'}
        </AppText>
      </Touchable>
      {hasLikes && (
        <Touchable
          aria-label={`Liked by ${formatLikers(memory)}`}
          onPress={likersSheet.open}
          style={styles.likers}
        >
          <AppText variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {formatLikers(memory)}
          </AppText>
        </Touchable>
      )}
      <Sheet visible={likersSheet.visible} onDismiss={likersSheet.close} title="Liked by">
        <LikerList memoryId={memory.id} />
      </Sheet>
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
    likeButton: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADIUS.round,
      backgroundColor: colors.accentContainer,
    },
    likers: { flex: 1, justifyContent: 'center' },
  });

export default LikeRow;
