import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '../../ui/LinkCard';
import { POI_TILES } from '../nearby/poiTiles';

export function ToiletsLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkCard
      {...POI_TILES.toilet}
      title={t('toilets.title')}
      description={t('toilets.linkDescription')}
      onPress={() => router.navigate('/toilets')}
    />
  );
}
