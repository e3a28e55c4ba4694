import { registerRootComponent } from 'expo';

import App from './App';
import { setApiUrl } from './src/api/client';
import { getConfiguredApiUrl } from './src/config/environment';
import { phoneAdapters } from './src/device';
import { defineBackgroundSync } from './src/push/backgroundSync';

// Both calls are outside React, because the system can start the app without a screen.
setApiUrl(getConfiguredApiUrl());
defineBackgroundSync(phoneAdapters);

const Root = () => <App deviceAdapters={phoneAdapters} />;

registerRootComponent(Root);
