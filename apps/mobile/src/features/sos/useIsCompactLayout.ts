import { useIsShortWindow } from '../../ui/windowSize';

/** The usable height that the full-size SOS screens need. */
const FULL_LAYOUT_HEIGHT = 740;

/** Whether the SOS screens must shrink their decoration, so that nobody has to scroll in an emergency. */
export function useIsCompactLayout(): boolean {
  return useIsShortWindow(FULL_LAYOUT_HEIGHT);
}
