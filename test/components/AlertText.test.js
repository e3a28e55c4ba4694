import { AccessibilityInfo } from 'react-native';

import Notice from '../../src/components/Notice';
import TextField from '../../src/components/TextField';
import { renderScreen } from '../support/renderScreen';

const { announceForAccessibility } = AccessibilityInfo;

test('the error of a field is announced', async () => {
  await renderScreen(() => <TextField label="Name" error="Enter a name." />);

  expect(announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});

test.each([
  ['error', 1],
  ['primary', 0],
])('a notice with tone=%s is announced %i times', async (tone, expectedCount) => {
  await renderScreen(() => <Notice tone={tone} message="Not saved yet." />);

  expect(announceForAccessibility).toHaveBeenCalledTimes(expectedCount);
});
