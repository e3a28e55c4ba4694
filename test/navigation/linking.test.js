import { getLinkDestination } from '../../src/navigation/linking';

test.each(['dandle://', 'dandle://invite/', 'dandle://settings', 'other://invite/K7M29QX0'])(
  '%s has no destination',
  (url) => {
    expect(getLinkDestination(url)).toBeNull();
  },
);
