import {
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useRef, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { InputComponentContext, type BaseInputProps } from '@/ui/components/BaseInput';
import { layoutStyles } from '@/ui/theme';
import { layout, spacing } from '@/ui/tokens';

const SHEET_INPUT = { Input: BottomSheetTextInput as ComponentType<BaseInputProps> };

interface SheetScrollViewProps {
  footerHeight: number;
  children: ReactNode;
}

/** The content of a sheet. When the keyboard leaves too little room, it scrolls to the focused field. */
export function SheetScrollView({ footerHeight, children }: SheetScrollViewProps): ReactElement {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput(): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - layout.minTouchSize) }),
    );
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View
        ref={contentRef}
        onFocus={scrollToFocusedInput}
        style={[layoutStyles.contentColumn, styles.content, { paddingBottom: footerHeight }]}
      >
        <InputComponentContext value={SHEET_INPUT}>{children}</InputComponentContext>
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
