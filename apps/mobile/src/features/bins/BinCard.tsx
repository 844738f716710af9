import { BIN_CATEGORY, type BinLookup, type Coordinates, formatCoordinates } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { TileRow } from '../../ui/TileRow';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { getCategoryTile } from '../city/categoryTiles';
import { useAddressLabel } from '../city/cityLabels';
import { PinMap } from '../map/PinMap';

interface BinCardProps {
  /** Undefined until the server has recognised the code. */
  bin: BinLookup | undefined;
  isChecking: boolean;
  /** If null, the map shows the bin's position. */
  pin: Coordinates | null;
  /** The card's last row. */
  children: ReactNode;
}

export function BinCard({ bin, isChecking, pin, children }: BinCardProps): ReactElement {
  const mapPosition = bin && (pin ?? bin);
  return (
    <Card isFlush>
      {mapPosition && (
        <View aria-hidden style={styles.map}>
          <PinMap key={formatCoordinates(mapPosition)} initialCenter={mapPosition} pin={mapPosition} />
        </View>
      )}
      <View style={styles.details}>
        {bin ? <RecognizedBinRow bin={bin} /> : <UncheckedBinRow isChecking={isChecking} />}
      </View>
      <Divider />
      {children}
    </Card>
  );
}

function RecognizedBinRow({ bin }: { bin: BinLookup }): ReactElement {
  const { t } = useTranslation();
  const title = t('bins.name', { binId: bin.id });
  useAnnouncement(title);
  return (
    <TileRow
      {...getCategoryTile(BIN_CATEGORY)}
      title={title}
      description={useAddressLabel(bin)}
      trailing={<Badge icon={SealCheckIcon} tone="success" label={t('bins.cityBin')} />}
    />
  );
}

function UncheckedBinRow({ isChecking }: { isChecking: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <TileRow
      icon={QrCodeIcon}
      tone="info"
      title={t(isChecking ? 'bins.checkingTitle' : 'bins.uncheckedTitle')}
      description={t(isChecking ? 'bins.checkingMessage' : 'bins.uncheckedMessage')}
      trailing={isChecking && <ActivityIndicator aria-hidden color={colors.primary} />}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 124, pointerEvents: 'none' },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
