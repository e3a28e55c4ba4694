import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useRef } from 'react';
import { TextInput, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { SheetContext } from '../context/SheetContext';

/** Scrolls a sheet's content, and keeps the focused input in view when the keyboard shortens it. */
const SheetScrollView = (contentProps) => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const sheet = useMemo(
    () => ({ scrollToEnd: () => scrollViewRef.current?.scrollToEnd({ animated: false }) }),
    [],
  );

  const handleLayout = ({ nativeEvent: { layout } }) => {
    const focusedInput = TextInput.State.currentlyFocusedInput();
    focusedInput?.measureLayout(contentRef.current, (_x, inputTop, _width, inputHeight) => {
      const hiddenHeight = inputTop + inputHeight + SPACING.xl - layout.height;
      scrollViewRef.current?.scrollTo({ y: Math.max(hiddenHeight, 0), animated: false });
    });
  };

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
    >
      <SheetContext value={sheet}>
        <View ref={contentRef} {...contentProps} />
      </SheetContext>
    </BottomSheetScrollView>
  );
};

export default SheetScrollView;
