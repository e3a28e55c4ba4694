import { render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import VideoPlayer from '../../src/device/VideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

const URI = 'https://dandle.test/a.mp4';

const player = {
  play: jest.fn(),
  pause: jest.fn(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
};

beforeEach(() => useVideoPlayer.mockReturnValue(player));

test('plays while active', () => {
  render(<VideoPlayer uri={URI} isActive />);

  expect(player.play).toHaveBeenCalledTimes(1);
});

test('pauses when it becomes inactive', () => {
  render(<VideoPlayer uri={URI} isActive />);

  screen.rerender(<VideoPlayer uri={URI} isActive={false} />);

  expect(player.pause).toHaveBeenCalledTimes(1);
});

test('reports a playback error', () => {
  const onError = jest.fn();
  render(<VideoPlayer uri={URI} isActive onError={onError} />);
  const [[, emitStatusChange]] = player.addListener.mock.calls;

  emitStatusChange({ status: 'error', error: { message: 'HTTP 403' } });

  expect(onError).toHaveBeenCalledWith({ message: 'HTTP 403' });
});
