import { useEffect, useState } from 'react';

/**
 * On unmount, focuses the element that had focus at mount or, if it has been removed, its focusable container.
 * Mantine restores focus only for an overlay that stays mounted and whose trigger still exists.
 */
export function useRestoreFocus(): void {
  const [focusTargets] = useState(() => [document.activeElement, document.activeElement?.closest('[tabindex="-1"]')]);
  useEffect(() => {
    return () => {
      // An element that has taken the focus meanwhile keeps it.
      if (document.activeElement !== document.body) return;
      const target = focusTargets.find((element) => element?.isConnected);
      if (target instanceof HTMLElement) target.focus({ preventScroll: true });
    };
  }, [focusTargets]);
}
