import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { FONT_ASSETS } from '../../constants/fonts';
import { useDevice } from '../../context/DeviceContext';
import { useQueryManagers } from '../../hooks/useQueryManagers';
import { restoreSession, useSessionStore } from '../../stores/sessionStore';
import SessionServices from './SessionServices';

/** Keeps the splash screen visible until the fonts, the stores and the session are loaded. */
const AppStartup = ({ children }) => {
  const device = useDevice();
  const sessionStatus = useSessionStore((state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = sessionStatus !== 'restoring' && (areFontsLoaded || fontError !== null);

  useQueryManagers();

  useEffect(() => {
    restoreSession(device);
  }, [device]);

  useEffect(() => {
    if (isReady) {
      device.splashScreen.hide();
    }
  }, [device, isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <>
      {children}
      {sessionStatus === 'signedIn' && <SessionServices />}
    </>
  );
};

export default AppStartup;
