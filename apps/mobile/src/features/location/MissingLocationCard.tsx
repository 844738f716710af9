import { GpsFixIcon } from 'phosphor-react-native/src/icons/GpsFix';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { TileRow } from '../../ui/TileRow';
import type { CurrentLocation } from './useCurrentLocation';

interface MissingLocationCardProps {
  currentLocation: CurrentLocation;
  onPlacePin: () => void;
}

export function MissingLocationCard({ currentLocation, onPlacePin }: MissingLocationCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { failure, requestFix } = currentLocation;
  return (
    <Card>
      {failure ? (
        <TileRow
          icon={failure === 'notAsked' ? GpsFixIcon : GpsSlashIcon}
          tone={failure === 'notAsked' ? 'primary' : 'warning'}
          title={t(`location.failures.${failure}.title`)}
          description={t(`location.failures.${failure}.message`)}
        />
      ) : (
        <TileRow
          icon={GpsFixIcon}
          tone="primary"
          title={t('location.locatingTitle')}
          description={t('location.locatingMessage')}
          trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
        />
      )}
      <Row gap="sm" canWrap>
        <Button
          isCompact
          variant={failure ? 'primary' : 'secondary'}
          icon={MapPinIcon}
          label={t('location.placePin')}
          onPress={onPlacePin}
          style={styles.button}
        />
        {failure && (
          <Button
            isCompact
            variant="secondary"
            label={t(`location.failures.${failure}.action`)}
            onPress={requestFix}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
