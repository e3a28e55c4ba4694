import { act, screen, waitFor } from '@testing-library/react-native';

import DisplayNameScreen from '../../../src/screens/auth/DisplayNameScreen';
import PhoneCodeScreen from '../../../src/screens/auth/PhoneCodeScreen';
import PhoneNumberScreen from '../../../src/screens/auth/PhoneNumberScreen';
import { useSessionStore } from '../../../src/stores/sessionStore';
import { apiMock, getRequestBodies } from '../../support/apiMock';
import { buildUser } from '../../support/builders/accounts';
import { buildSession } from '../../support/builders/auth';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const phone = '07700 900123';

const renderPhoneCode = () => renderScreen(PhoneCodeScreen, { user: null, params: { phone } });

const submitPhoneNumber = async () => {
  await fillField('Mobile number', phone);
  await pressButton('Text me a code');
};

test('a national number is sent with the phone’s region', async () => {
  apiMock.onPost('/auth/code/request').reply(204);
  const { onNavigate } = await renderScreen(PhoneNumberScreen, { user: null });

  await submitPhoneNumber();

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('PhoneCode', { phone }));
  expect(getRequestBodies('post', '/auth/code/request')).toEqual([{ phone, region: 'GB' }]);
});

test('a number that the server refuses suggests the country code', async () => {
  apiMock
    .onPost('/auth/code/request')
    .reply(422, { detail: [{ loc: ['body', 'phone'], msg: 'phone is invalid' }] });
  await renderScreen(PhoneNumberScreen, { user: null });

  await submitPhoneNumber();

  expect(await screen.findByRole('alert')).toHaveTextContent(/country code/);
});

test.each(['482915', '482 915', 'Your Dandle code is 482915. It expires in 10 minutes.'])(
  'the code %j signs in without a button press',
  async (text) => {
    apiMock.onPost('/auth/code/verify').reply(200, buildSession());
    await renderPhoneCode();

    await fillField('6-digit code', text);

    await waitFor(() => expect(useSessionStore.getState().status).toBe('signedIn'));
    expect(getRequestBodies('post', '/auth/code/verify')).toEqual([
      { phone, region: 'GB', code: '482915' },
    ]);
  },
);

test('a wrong code is reported', async () => {
  apiMock.onPost('/auth/code/verify').reply(401, { code: 'code_invalid' });
  await renderPhoneCode();

  await fillField('6-digit code', '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
});

test('a digit typed after a refused code starts a new code', async () => {
  apiMock.onPost('/auth/code/verify').reply(401, { code: 'code_invalid' });
  await renderPhoneCode();
  await fillField('6-digit code', '000000');
  await screen.findByRole('alert');

  await fillField('6-digit code', '0000004');

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('4');
});

test('a new account stores its display name', async () => {
  apiMock.onPatch('/me', { display_name: 'Joe' }).reply(200, buildUser({ display_name: 'Joe' }));
  await renderScreen(DisplayNameScreen, { user: buildUser({ needs_display_name: true }) });

  await fillField('Your name', 'Joe');
  await pressButton('Continue');

  await waitFor(() => expect(useSessionStore.getState().user.display_name).toBe('Joe'));
});

describe('the resend timer', () => {
  test('counts down', async () => {
    await renderPhoneCode();

    act(() => jest.advanceTimersByTime(10_000));

    expect(screen.getByText('You can ask for a new code in 0:20')).toBeOnTheScreen();
  });

  test('starts again after a new code is sent', async () => {
    apiMock.onPost('/auth/code/request').reply(204);
    await renderPhoneCode();
    act(() => jest.advanceTimersByTime(30_000));

    await pressButton('Send a new code');

    expect(await screen.findByText('You can ask for a new code in 0:30')).toBeOnTheScreen();
  });
});
