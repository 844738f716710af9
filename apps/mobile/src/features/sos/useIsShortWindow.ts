import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The usable height that the full-size SOS screens need at 100% text size. */
const FULL_LAYOUT_HEIGHT = 740;

/** Whether the SOS screens must shrink their decoration, so that nobody has to scroll in an emergency. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom < FULL_LAYOUT_HEIGHT * fontScale;
}
