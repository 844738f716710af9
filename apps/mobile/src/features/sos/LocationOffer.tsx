import { useQuery } from '@tanstack/react-query';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeviceServices } from '../../device/deviceServices';
import type { LocationService } from '../../device/location';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { TileRow } from '../../ui/TileRow';

type LocationRemedy = 'requestPermission' | 'openSettings' | 'enableLocation';

/** Offers the step that lets an alert include a position. Renders nothing if no step is needed. */
export function LocationOffer({ onDismiss }: { onDismiss?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { location, system } = useDeviceServices();
  const { data: remedy, refetch } = useQuery({
    queryKey: ['locationRemedy'],
    queryFn: () => findRemedy(location),
    // Read again on each return from the system settings, and never persisted.
    staleTime: 0,
    gcTime: 0,
  });
  if (!remedy) return null;

  async function applyRemedy(): Promise<void> {
    if (remedy === 'requestPermission') await location.requestPermission();
    if (remedy === 'openSettings') await system.openSettings();
    if (remedy === 'enableLocation') await location.promptToEnable();
    await refetch();
  }

  return (
    <Card>
      <TileRow
        icon={GpsSlashIcon}
        tone="warning"
        title={t('sos.locationOffer.title')}
        description={t('sos.locationOffer.message')}
      />
      <Row gap="sm" canWrap>
        <Button isCompact label={t(`sos.locationOffer.${remedy}`)} onPress={applyRemedy} style={styles.button} />
        {onDismiss && (
          <Button
            isCompact
            variant="secondary"
            label={t('sos.locationOffer.dismiss')}
            onPress={onDismiss}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

async function findRemedy(location: LocationService): Promise<LocationRemedy | null> {
  const permission = await location.getPermission();
  if (permission !== 'granted') return permission === 'blocked' ? 'openSettings' : 'requestPermission';
  return (await location.isEnabled()) ? null : 'enableLocation';
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
