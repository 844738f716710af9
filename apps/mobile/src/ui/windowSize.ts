import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Every size here is given at 100% text size, and grows with the text.

export const NARROW_WINDOW_WIDTH = 360;
const SINGLE_COLUMN_WINDOW_WIDTH = 220;

/** Whether decoration must shrink to leave room for the content. */
export function useIsShortWindow(minHeight = 680): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom < minHeight * fontScale;
}

export function useIsNarrowWindow(minWidth = NARROW_WINDOW_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < minWidth * fontScale;
}

/** Whether the text is so large that it needs the whole width: grids have one column, and decorative tiles are hidden. */
export function useIsSingleColumnWindow(): boolean {
  return useIsNarrowWindow(SINGLE_COLUMN_WINDOW_WIDTH);
}

/** For text in a wrapping Row. Its neighbour moves to the next line instead of leaving it less than `minWidth`. */
export function useTextColumnStyle(minWidth: number): ViewStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useWindowDimensions().fontScale };
}
