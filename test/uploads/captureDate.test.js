/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {
  parsePhotoCaptureDate,
  parseVideoCaptureDate,
  resolveTakenOn,
} from '../../src/uploads/captureDate';

const { setTimeZone } = globalThis;

const TIME_ZONES = ['Pacific/Pago_Pago', 'America/Los_Angeles', 'UTC', 'Pacific/Kiritimati'];

test.each(TIME_ZONES)('a photo taken at 23:04 on 30 December keeps that date in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(parsePhotoCaptureDate('2023:12:30 23:04:00')).toBe('2023-12-30');
});

test('reads an EXIF date that uses hyphens', () => {
  expect(parsePhotoCaptureDate('2023-12-30T23:04:00')).toBe('2023-12-30');
});

test.each([
  null,
  '',
  '0000:00:00 00:00:00',
  '    :  :     :  :  ',
  '2023:02:30 10:00:00',
  '0001:01:01 00:00:00',
  '2999:01:01 10:00:00',
])('the EXIF date %p counts as missing', (exifDate) => {
  expect(parsePhotoCaptureDate(exifDate)).toBeNull();
});

test.each([
  ['America/Los_Angeles', '20231231T040500.000Z', '2023-12-30'],
  ['America/Los_Angeles', '2023-12-31T04:05:00Z', '2023-12-30'],
  ['Australia/Sydney', '20231230T200500.000Z', '2023-12-31'],
])('in %s, a video with the UTC timestamp %s is dated %s', (timeZone, timestamp, expectedDate) => {
  setTimeZone(timeZone);

  expect(parseVideoCaptureDate(timestamp)).toBe(expectedDate);
});

test('a UTC timestamp follows the phone’s zone while the engine still has the previous one', () => {
  setTimeZone('Europe/London');

  expect(parseVideoCaptureDate('20231231T040500.000Z', 'America/Los_Angeles')).toBe('2023-12-30');
});

test.each(TIME_ZONES)('a video with a UTC offset keeps the camera’s date in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(parseVideoCaptureDate('2023-12-30T23:04:00-0800')).toBe('2023-12-30');
});

test.each([
  null,
  'null',
  'Z',
  '19040101T000000.000Z',
  '1970-01-01T00:00:00Z',
  '29990101T000000.000Z',
])('the video timestamp %p counts as missing', (timestamp) => {
  setTimeZone('America/Los_Angeles');

  expect(parseVideoCaptureDate(timestamp)).toBeNull();
});

test.each([
  [
    'user',
    '2024-01-02',
    { takenOn: '2024-01-02', items: [{ kind: 'image', capturedOn: '2024-05-10' }] },
  ],
  [
    'video',
    '2024-05-10',
    {
      items: [
        { kind: 'image', capturedOn: null },
        { kind: 'video', capturedOn: '2024-05-10' },
      ],
    },
  ],
  ['missing', '2025-03-22', { items: [{ kind: 'image', capturedOn: null }] }],
  ['today', '2025-03-22', { items: [] }],
])('resolves a draft’s date with source %s', (source, date, draft) => {
  expect(resolveTakenOn(draft, '2025-03-22')).toEqual({ date, source });
});
