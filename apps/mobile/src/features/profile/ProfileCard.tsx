import { formatMobile, type User } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { Coastline } from '../../ui/Coastline';
import { DetailRow } from '../../ui/DetailRow';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { useAreaLabel } from '../city/cityLabels';
import { EmailRow } from './EmailRow';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const areaLabel = useAreaLabel(user.areaId);
  return (
    <Card isFlush>
      <Column style={styles.banner}>
        <Column style={styles.identity}>
          <Text variant="title" color="onHeader">
            {user.name}
          </Text>
          <Text variant="label" color="onHeaderMuted">
            {user.designation ?? `${t('accounts.username')}: ${user.username}`}
          </Text>
        </Column>
        <Coastline style={styles.coastline} />
      </Column>
      <Column gap="md" style={styles.details}>
        {user.mobile !== null && (
          <DetailRow icon={PhoneIcon} label={t('accounts.mobile')} text={formatMobile(user.mobile)} />
        )}
        <EmailRow label={t('accounts.email')} email={user.email} />
        {areaLabel !== undefined && <DetailRow icon={MapPinIcon} label={t('city.area')} text={areaLabel} />}
        {user.department !== null && (
          <DetailRow icon={BuildingsIcon} label={t('profile.department')} text={user.department} />
        )}
        {user.wardNos.length > 0 && (
          <DetailRow
            icon={MapPinIcon}
            label={t('profile.wards', { count: user.wardNos.length })}
            text={user.wardNos.join(', ')}
          />
        )}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { backgroundColor: colors.header, overflow: 'hidden' },
  identity: { paddingTop: spacing.lg, paddingLeft: spacing.lg, paddingRight: 64 },
  coastline: { marginTop: -spacing.xxl, marginBottom: -spacing.lg },
  details: { padding: spacing.lg },
}));
