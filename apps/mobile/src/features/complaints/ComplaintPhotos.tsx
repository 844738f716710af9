import { radius } from '@civic/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout';
import { PhotoTile } from '../photos/PhotoTile';

interface ComplaintPhotosProps {
  photoUrls: string[];
  resolutionPhotoUrl: string | null;
}

/** Two photos to a row. A resolution photo is labelled After, and lies beside the first Before photo. */
export function ComplaintPhotos({ photoUrls, resolutionPhotoUrl }: ComplaintPhotosProps): ReactElement | null {
  const { t } = useTranslation();
  const sources = photoUrls.map((url) => ({
    url,
    caption: resolutionPhotoUrl ? String(t('complaints.before')) : undefined,
  }));
  if (resolutionPhotoUrl) sources.splice(1, 0, { url: resolutionPhotoUrl, caption: t('complaints.after') });
  if (sources.length === 0) return null;
  return (
    <Row gap="sm" canWrap>
      {sources.map((source) => (
        <PhotoTile
          key={source.url}
          source={source}
          allSources={sources}
          caption={source.caption}
          style={[styles.tile, sources.length === 1 && styles.singleTile]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', height: 132, borderRadius: radius.card },
  singleTile: { height: 176 },
});
