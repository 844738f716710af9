import { getQuarantineDayNo, type HealthUpdate } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TileRow } from '../../ui/TileRow';
import { HealthDetails } from './HealthDetails';

export function LatestEntryCard({ entry }: { entry: HealthUpdate }): ReactElement {
  const { t } = useTranslation();
  const { formatListDate } = useTimeFormat();

  return (
    <Card accessible>
      <TileRow
        icon={HeartbeatIcon}
        tone="primary"
        title={t('health.latest')}
        description={formatListDate(entry.updatedAt)}
        isTrailingWide
        trailing={<Badge icon={CheckIcon} tone="success" label={t('health.received')} />}
      />
      <HealthDetails content={entry} />
    </Card>
  );
}

export function HistoryEntryCard({ entry }: { entry: HealthUpdate }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();

  return (
    <Card accessible role="listitem" style={{ gap: spacing.sm }}>
      <Row gap="xs" justify="space-between" canWrap>
        <Text variant="bodyStrong">{t('health.dayNo', { dayNo: getQuarantineDayNo(entry) })}</Text>
        <Text variant="caption" color="textMuted">
          {formatDateTime(entry.updatedAt)}
        </Text>
      </Row>
      <HealthDetails content={entry} />
    </Card>
  );
}
