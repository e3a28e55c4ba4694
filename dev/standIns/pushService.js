export { pushService } from '../../src/device/pushService';
