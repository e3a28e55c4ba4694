import { render, screen } from '@testing-library/react-native';

import AppText from '../../src/components/AppText';

test.each([
  ['body', 2],
  ['titleSmall', 1.7],
  ['display', 1],
])('variant=%s scales by at most %d', (variant, expectedScale) => {
  render(<AppText variant={variant}>Vaccinations</AppText>);

  expect(screen.getByText('Vaccinations')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
