import { useWindowDimensions } from 'react-native';

const MIN_STACKED_FONT_SCALE = 1.35;
const MIN_ROW_WINDOW_WIDTH = 360;

/** Returns whether side-by-side content must stack because the text is large or the window narrow. */
export function useStackedLayout(): boolean {
  const { fontScale, width } = useWindowDimensions();
  return fontScale >= MIN_STACKED_FONT_SCALE || width < MIN_ROW_WINDOW_WIDTH;
}
