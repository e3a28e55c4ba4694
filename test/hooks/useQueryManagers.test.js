import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { useQueryManagers } from '../../src/hooks/useQueryManagers';
import { renderAppHook } from '../support/renderScreen';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('a launch in the %s state sets isFocused=%s', async (appState, expectedIsFocused) => {
  AppState.currentState = appState;

  await renderAppHook(useQueryManagers);

  expect(focusManager.isFocused()).toBe(expectedIsFocused);
});
