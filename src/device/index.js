import { backgroundTasks } from './backgroundTasks';
import { clipboard } from './clipboard';
import { crypto } from './crypto';
import DatePicker from './DatePicker';
import { files } from './files';
import { haptics } from './haptics';
import { imageCache } from './imageCache';
import { links } from './links';
import { locale } from './locale';
import { mediaCompressor } from './mediaCompressor';
import { mediaLibrary } from './mediaLibrary';
import { mediaPicker } from './mediaPicker';
import { network } from './network';
import { notifications } from './notifications';
import { printer } from './printer';
import { pushService } from './pushService';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { splashScreen } from './splashScreen';
import { uploader } from './uploader';
import VideoPlayer from './VideoPlayer';

export const phoneAdapters = {
  backgroundTasks,
  clipboard,
  crypto,
  DatePicker,
  files,
  haptics,
  imageCache,
  links,
  locale,
  mediaCompressor,
  mediaLibrary,
  mediaPicker,
  network,
  notifications,
  printer,
  pushService,
  secureStorage,
  sharing,
  splashScreen,
  uploader,
  VideoPlayer,
};
