import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { TileRow } from '../../ui/TileRow';
import { logStorageFailure } from './delivery/logStorageFailure';
import { useLocationRemedy } from './useLocationRemedy';
import { useSosAccount } from './useSos';

const DISMISSED_KEY = 'sos.isLocationOfferDismissed';

/** Offers the location permission before an emergency, because no alert stops to ask for it. */
export function LocationOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { userStorage } = useSosAccount();
  const remedy = useLocationRemedy();
  const [isDismissed, setIsDismissed] = useState(() => userStorage.getValue(DISMISSED_KEY, z.boolean()));
  if (!remedy || isDismissed) return null;

  function dismissOffer(): void {
    setIsDismissed(true);
    userStorage.setValue(DISMISSED_KEY, true).catch(logStorageFailure);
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
        <Button isCompact {...remedy} style={styles.button} />
        <Button
          isCompact
          variant="secondary"
          label={t('sos.locationOffer.dismiss')}
          onPress={dismissOffer}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
