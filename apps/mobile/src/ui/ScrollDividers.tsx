import { type ReactElement, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { createThemedStyles } from './theme';

interface ScrollDividersProps {
  hasFooter?: boolean;
  /** The empty space at the end of the content, which is not overflow. */
  paddingBottom?: number;
  /** Renders a scroll view with `scrollProps`. */
  children: (scrollProps: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'>) => ReactElement;
}

/** Draws a line above a scroll view while it is scrolled, and above its footer if the content overflows. */
export function ScrollDividers({ hasFooter, paddingBottom = 0, children }: ScrollDividersProps): ReactElement {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  return (
    <>
      {isScrolled && <View style={styles.divider} />}
      {children({
        onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
        onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
        onContentSizeChange: (_width, height) => setContentHeight(height),
      })}
      {hasFooter && contentHeight - paddingBottom > viewportHeight && <View style={styles.divider} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Takes no space, and coincides with the top border of a footer that has one.
  divider: { height: 1, marginBottom: -1, zIndex: 1, backgroundColor: colors.border },
}));
