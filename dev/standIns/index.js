import { TextInput } from 'react-native';

import { clipboard } from '../../src/device/clipboard';
import { crypto } from '../../src/device/crypto';
import { imageCache } from '../../src/device/imageCache';
import { locale } from '../../src/device/locale';
import { pushService } from '../../src/device/pushService';
import { splashScreen } from '../../src/device/splashScreen';
import VideoPlayer from '../../src/device/VideoPlayer';
import { backgroundTasks } from './backgroundTasks';
import DatePicker from './DatePicker';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { mediaCompressor } from './mediaCompressor';
import { mediaLibrary } from './mediaLibrary';
import { mediaPicker } from './mediaPicker';
import { network } from './network';
import { notifications } from './notifications';
import { printer } from './printer';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { uploader } from './uploader';

// BottomSheetTextInput calls currentlyFocusedInput, which react-native-web has under its old name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// A multiline input grows with its text on a phone, but a textarea has two rows by default.
const styleSheet = new CSSStyleSheet();
styleSheet.replaceSync('textarea { field-sizing: content; }');
document.adoptedStyleSheets.push(styleSheet);

/** The phone's adapters where their library also runs in a browser, and stand-ins for the rest. */
export const browserAdapters = {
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
