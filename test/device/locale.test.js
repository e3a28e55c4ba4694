import { locale } from '../../src/device/locale';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Pacific/Auckland' }],
  getLocales: () => [{ regionCode: 'NZ' }, { regionCode: 'GB' }],
}));

test('returns the time zone of the calendar', () => {
  expect(locale.getTimeZone()).toBe('Pacific/Auckland');
});

test('returns the region of the preferred locale', () => {
  expect(locale.getRegionCode()).toBe('NZ');
});
