import type { MetricKey } from '@civic/contract/phone';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import type { IconTileProps } from '../../ui/IconTile';
import { POI_TILES } from '../nearby/poiTiles';

export const METRIC_TILES: Record<MetricKey, IconTileProps> = {
  revenue: { icon: ReceiptIcon, tone: 'primary' },
  grievances: { icon: MegaphoneIcon, tone: 'success' },
  toiletFeedback: POI_TILES.toilet,
  environment: { icon: WindIcon, tone: 'info' },
  wifi: POI_TILES.wifi,
  streetLighting: { icon: LightbulbIcon, tone: 'accent' },
};
