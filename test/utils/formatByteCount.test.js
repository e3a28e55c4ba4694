import { formatByteCount } from '../../src/utils/formatByteCount';

test.each([
  [0, '0 MB'],
  [20_000, '1 MB'],
  [640_000_000, '640 MB'],
  [999_900_000, '1.0 GB'],
  [2_300_000_000, '2.3 GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
