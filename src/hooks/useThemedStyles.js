import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

/** Returns `createStyles(theme)`. Define `createStyles` at module level, so that it is memoized. */
export const useThemedStyles = (createStyles) => {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
};
