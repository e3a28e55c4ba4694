import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';

/** Plays while `isActive` is true, with the platform's own controls. */
const VideoPlayer = ({ uri, isActive, onError, style, accessibilityLabel }) => {
  const player = useVideoPlayer(uri);

  useEventListener(player, 'statusChange', ({ status, error }) => {
    if (status === 'error') {
      onError?.(error);
    }
  });

  useEffect(() => {
    if (isActive) {
      player.play();
    } else {
      player.pause();
    }
  }, [isActive, player]);

  return (
    <VideoView
      player={player}
      style={style}
      accessibilityLabel={accessibilityLabel}
      contentFit="contain"
      nativeControls
      // Android's default SurfaceView ignores the transforms and clipping of a carousel.
      surfaceType="textureView"
    />
  );
};

export default VideoPlayer;
