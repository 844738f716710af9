import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/layout';
import { MediaFrame } from '../../ui/MediaFrame';
import { Photo, type PhotoSource } from './Photo';

interface PhotoViewerProps {
  sources: PhotoSource[];
  initialIndex: number;
  onClose: () => void;
}

/** Pinch or double-tap to zoom. Swipe, or use the buttons, to change the photo. */
export function PhotoViewer({ sources, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [pageSize, setPageSize] = useState<{ width: number; height: number }>();
  const title = t('photos.photo', { position: index + 1, total: sources.length });

  function moveIndex(offset: number): void {
    const nextIndex = (index + offset + sources.length) % sources.length;
    galleryRef.current?.setIndex(nextIndex);
    setIndex(nextIndex);
  }

  const controls = sources.length > 1 && (
    <>
      <IconButton variant="media" icon={CaretLeftIcon} label={t('photos.previous')} onPress={() => moveIndex(-1)} />
      <IconButton variant="media" icon={CaretRightIcon} label={t('photos.next')} onPress={() => moveIndex(1)} />
    </>
  );
  return (
    <FullScreenModal title={title} onClose={onClose}>
      <MediaFrame title={title} onClose={onClose} controls={controls}>
        <Column
          isFlexible
          onLayout={({ nativeEvent: { layout } }) => setPageSize({ width: layout.width, height: layout.height })}
        >
          {pageSize && (
            <Gallery
              ref={galleryRef}
              data={sources}
              // The gallery mounts again after another screen has covered this one.
              initialIndex={index}
              onIndexChange={setIndex}
              renderItem={(source) => (
                <View style={pageSize}>
                  <Photo source={source} variant="full" />
                </View>
              )}
            />
          )}
        </Column>
      </MediaFrame>
    </FullScreenModal>
  );
}
