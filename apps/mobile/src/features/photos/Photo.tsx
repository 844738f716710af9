import { getAuthorizationHeaders, getThumbnailUrl } from '@civic/contract/phone';
import { Image } from 'expo-image';
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsOnline } from '../../device/useIsOnline';
import { useAccount, useConnection } from '../../session/useSession';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';

/** At 100% text size. A smaller thumbnail has room only for the icon. */
const MIN_MESSAGE_HEIGHT = 80;

/** A photo on the server, or one in the user's photo directory that has not been sent. */
export type PhotoSource = { url: string; photoId?: undefined } | { url?: undefined; photoId: string };

interface PhotoProps {
  source: PhotoSource;
  /** `thumbnail` covers its parent. `full` fits inside it, over the thumbnail that shows while it downloads. */
  variant: 'thumbnail' | 'full';
}

export function Photo({ source, variant }: PhotoProps): ReactElement {
  const { photoDirectory } = useAccount();
  const isOnline = useIsOnline();
  const contentFit = variant === 'full' ? 'contain' : 'cover';
  if (source.url === undefined) {
    return (
      <Image
        source={photoDirectory.getUri(source.photoId)}
        cachePolicy="none"
        contentFit={contentFit}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  // The key restarts a failed download on reconnection, and resets a recycled list cell.
  return <RemotePhoto key={`${source.url} ${isOnline}`} url={source.url} contentFit={contentFit} />;
}

function RemotePhoto({ url, contentFit }: { url: string; contentFit: 'contain' | 'cover' }): ReactElement {
  const connection = useConnection();
  const [hasFailed, setHasFailed] = useState(false);
  const [thumbnailSource, fullSource] = useMemo(
    () =>
      [getThumbnailUrl(url), url].map((path) => ({
        uri: connection.baseUrl + path,
        headers: getAuthorizationHeaders(connection),
      })),
    [connection, url],
  );
  return (
    <>
      {hasFailed && <UnavailablePhoto />}
      <Image
        source={thumbnailSource}
        contentFit={contentFit}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      {contentFit === 'contain' && <Image source={fullSource} contentFit="contain" style={StyleSheet.absoluteFill} />}
    </>
  );
}

function UnavailablePhoto(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(0);

  return (
    <Column
      gap="xs"
      align="center"
      justify="center"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.surfaceMuted }]}
    >
      <ImageBrokenIcon size={24} color={colors.textMuted} />
      {height >= MIN_MESSAGE_HEIGHT * fontScale && (
        <Text variant="caption" color="textMuted" align="center">
          {t('photos.unavailable')}
        </Text>
      )}
    </Column>
  );
}
