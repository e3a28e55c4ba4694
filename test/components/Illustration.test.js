import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import { Path } from 'react-native-svg';

import Illustration, { SCENES } from '../../src/components/Illustration';
import { lightTheme } from '../../src/constants/theme';

test.each(Object.keys(SCENES))('every path of the %s scene has a theme colour', (name) => {
  render(
    <ThemeProvider theme={lightTheme}>
      <Illustration name={name} />
    </ThemeProvider>,
  );

  const pathColors = screen
    .UNSAFE_getAllByType(Path)
    .map(({ props }) => props.stroke ?? props.fill);

  expect(Object.values(lightTheme.art)).toEqual(expect.arrayContaining(pathColors));
});
