import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import AccessibilityLayer from '../../src/components/AccessibilityLayer';
import Button from '../../src/components/Button';
import FormSheet from '../../src/components/FormSheet';
import TextField from '../../src/components/TextField';
import { useDisclosure } from '../../src/hooks/useDisclosure';
import { fillField, pressButton } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

// Other tests use the library's mock, which has no portal and no life cycle.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

// The test renderer has no native views, and the sheet requires a handle for its scroll view.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

const RenameScreen = () => {
  const sheet = useDisclosure();
  const [name, setName] = useState('');

  return (
    <AccessibilityLayer>
      <Button label="Rename" onPress={sheet.open} />
      <FormSheet
        visible={sheet.visible}
        title="Album"
        isDirty={name !== ''}
        onDismiss={sheet.close}
      >
        <TextField label="Name" value={name} onChangeText={setName} />
      </FormSheet>
    </AccessibilityLayer>
  );
};

/** Returns the sheet's text input. */
const openSheet = async () => {
  await renderScreen(RenameScreen);
  await pressButton('Rename');
  return screen.findByLabelText('Name');
};

test('the first keystroke does not remount the input', async () => {
  const input = await openSheet();

  await fillField('Name', 'B');

  expect(screen.getByDisplayValue('B') === input).toBe(true);
});

test('an open sheet hides the screen from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();
});

test('a sheet has no adjustable control', async () => {
  await openSheet();

  expect(screen.queryAllByRole('adjustable')).toHaveLength(0);
});

test('a sheet that is dismissed before its first layout uncovers the screen', async () => {
  await openSheet();

  await pressButton('Dismiss');

  expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
});
