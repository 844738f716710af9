import { spacing } from '@civic/theme';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAccount } from '../../session/useSession';
import { Coastline } from '../../ui/Coastline';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { NARROW_WINDOW_WIDTH } from '../../ui/windowSize';
import { getGivenName } from '../accounts/givenName';
import { useAreaLabel } from '../city/cityLabels';
import { NotificationBell } from '../notifications/NotificationBell';

/** Pulls the first row of cards over the banner's sea. */
export const BANNER_OVERLAP_STYLE = { marginTop: -30 };

export function HomeBanner(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { user } = useAccount();
  const areaLabel = useAreaLabel(user.areaId);
  // Ignores the text size, so that a larger setting never gives a smaller greeting.
  const isNarrowWindow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <View>
      <Column style={styles.greeting}>
        <Text role="heading" variant={isNarrowWindow ? 'heading' : 'title'} color="onHeader">
          {t('home.greeting', { name: getGivenName(user.name) })}
        </Text>
        {areaLabel !== undefined && (
          <Row gap="xs">
            <MapPinIcon size={15} weight="fill" color={colors.onHeaderMuted} />
            <Text variant="label" color="onHeaderMuted">
              {areaLabel}
            </Text>
          </Row>
        )}
      </Column>
      <Coastline style={isNarrowWindow ? styles.narrowCoastline : styles.coastline} />
      <View style={styles.bell}>
        <NotificationBell variant="header" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { minHeight: 66, paddingTop: spacing.lg, paddingLeft: spacing.lg + 2, paddingRight: 64 },
  bell: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  coastline: { marginTop: -36 },
  // Keeps the lighthouse of the smaller picture below the bell.
  narrowCoastline: { marginTop: -spacing.xxl },
});
