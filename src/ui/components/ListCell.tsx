import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** A FlashList cell that drops a layout event arriving after its removal, on which FlashList throws. */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View {...viewProps} onLayout={(event: LayoutChangeEvent) => onLayoutRef.current?.(event)} />
  );
}
