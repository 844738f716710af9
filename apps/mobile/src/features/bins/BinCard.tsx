import { BIN_CATEGORY, type BinLookup } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { useColors } from '../../ui/theme';
import { TileRow } from '../../ui/TileRow';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { getCategoryTile } from '../city/categoryTiles';
import { useAddressLabel } from '../city/cityLabels';
import { useLocationField } from '../location/useLocationField';
import { PinMap } from '../map/PinMap';

/** Also binds the form's `location` field to the GPS fix. Without a fix, the server uses the bin's position. */
export function BinCard({ bin, isChecking }: { bin: BinLookup | undefined; isChecking: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  useLocationField();
  if (bin) return <RecognizedBinCard bin={bin} />;
  return (
    <Card>
      <TileRow
        icon={QrCodeIcon}
        tone="info"
        title={t(isChecking ? 'bins.checkingTitle' : 'bins.uncheckedTitle')}
        description={t(isChecking ? 'bins.checkingMessage' : 'bins.uncheckedMessage')}
        trailing={isChecking && <ActivityIndicator aria-hidden color={colors.primary} />}
      />
    </Card>
  );
}

function RecognizedBinCard({ bin }: { bin: BinLookup }): ReactElement {
  const { t } = useTranslation();
  const title = t('bins.name', { binId: bin.id });
  useAnnouncement(title);
  return (
    <Card isFlush>
      <View aria-hidden style={styles.map}>
        <PinMap initialCenter={bin} pin={bin} />
      </View>
      <View style={styles.details}>
        <TileRow
          {...getCategoryTile(BIN_CATEGORY)}
          title={title}
          description={useAddressLabel(bin)}
          trailing={<Badge icon={SealCheckIcon} tone="success" label={t('bins.cityBin')} />}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 124, pointerEvents: 'none' }, details: { padding: spacing.md } });
