import { act, screen } from '@testing-library/react-native';

import { refreshChildren } from '../../../src/hooks/useChildren';
import ChildrenLoadingScreen from '../../../src/screens/children/ChildrenLoadingScreen';
import { apiMock } from '../../support/apiMock';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

test('labels its progress indicator', async () => {
  await renderScreen(ChildrenLoadingScreen);

  expect(screen.getByRole('progressbar', { name: 'Opening your album' })).toBeOnTheScreen();
});

test('leads to Settings when the children cannot be loaded', async () => {
  const { onNavigate } = await renderScreen(ChildrenLoadingScreen);
  apiMock.onGet('/children').networkError();
  await act(refreshChildren);

  await pressButton('Settings');

  expect(onNavigate).toHaveBeenCalledWith('Settings', undefined);
});
