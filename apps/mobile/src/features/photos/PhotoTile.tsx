import { radius, spacing } from '@civic/theme';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { MAX_BAR_FONT_SCALE, Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Photo, type PhotoSource } from './Photo';
import { PhotoViewer } from './PhotoViewer';

interface PhotoTileProps {
  source: PhotoSource;
  /** The photos that the viewer pages through, `source` among them. */
  allSources: PhotoSource[];
  caption?: string;
  style: StyleProp<ViewStyle>;
}

/** A thumbnail that opens the full-screen viewer. */
export function PhotoTile({ source, allSources, caption, style }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const index = allSources.indexOf(source);
  const label = t('photos.photo', { position: index + 1, total: allSources.length });
  return (
    <>
      <Touchable
        aria-label={caption ? `${label}, ${caption}` : label}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.tile, style]}
      >
        <Photo source={source} variant="thumbnail" />
        {caption !== undefined && (
          <View style={styles.caption}>
            <Text variant="captionStrong" color="onMedia" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {caption}
            </Text>
          </View>
        )}
      </Touchable>
      {isViewerOpen && <PhotoViewer sources={allSources} initialIndex={index} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'flex-start',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  caption: {
    margin: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.mediaControl,
  },
}));
