import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from code that runs outside a screen, such as a notification tap. */
export const navigationRef = createNavigationContainerRef();
