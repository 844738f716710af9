import { getQuarantineDayNo, type HealthUpdate } from '@civic/contract/phone';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Column, Divider, Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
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
        trailing={<Badge icon={CheckIcon} tone="success" label={t('health.received')} />}
      />
      <HealthDetails content={entry} />
    </Card>
  );
}

export function EntryHistory({ entries }: { entries: HealthUpdate[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();

  return (
    <Section title={t('health.history')}>
      <Card role="list">
        {entries.map((entry, index) => (
          <Fragment key={entry.id}>
            {index > 0 && <Divider />}
            <Column accessible role="listitem" gap="sm">
              <Row gap="xs" justify="space-between" canWrap>
                <Text variant="bodyStrong">{t('health.dayNo', { dayNo: getQuarantineDayNo(entry) })}</Text>
                <Text variant="caption" color="textMuted">
                  {formatDateTime(entry.updatedAt)}
                </Text>
              </Row>
              <HealthDetails content={entry} />
            </Column>
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
