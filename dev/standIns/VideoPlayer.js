export { default } from '../../src/device/VideoPlayer';
