import { useWindowDimensions } from 'react-native';

const MIN_STACKED_FONT_SCALE = 1.35;
const MIN_ROW_WINDOW_WIDTH = 360;
const MIN_LONG_ROW_WINDOW_WIDTH = 600;
const MAX_INLINE_AMOUNT_LENGTH = 11;
const MAX_INLINE_NAME_LENGTH = 36;

/** Returns whether a formatted amount leaves too little room for text beside it on a phone. */
export function isLongAmount(amountText: string): boolean {
  return amountText.length > MAX_INLINE_AMOUNT_LENGTH;
}

/** Returns whether a name needs the full width of a row on a phone. */
export function isLongName(name: string): boolean {
  return name.length > MAX_INLINE_NAME_LENGTH;
}

/** Returns whether side-by-side content must stack: large text, a narrow window, or long content. */
export function useStackedLayout(hasLongContent = false): boolean {
  const { fontScale, width } = useWindowDimensions();
  const minWidth = hasLongContent ? MIN_LONG_ROW_WINDOW_WIDTH : MIN_ROW_WINDOW_WIDTH;
  return fontScale >= MIN_STACKED_FONT_SCALE || width < minWidth;
}
