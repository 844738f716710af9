import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '../../../ui/LinkCard';
import { Section } from '../../../ui/Section';
import { TYPE_ICONS } from '../appearance';
import { useAlertSummaries } from '../useAlertSummaries';
import { useOpenAlert } from '../useOpenAlert';

/** Links to the other active alerts. Not banners, which could be read as the status of the selected alert. */
export function OtherAlerts({ selectedId }: { selectedId: string }): ReactElement | null {
  const { t } = useTranslation();
  const openAlert = useOpenAlert();
  const summaries = useAlertSummaries().filter(({ id }) => id !== selectedId);
  if (summaries.length === 0) return null;

  return (
    <Section title={t('sos.otherAlerts')}>
      {summaries.map(({ id, type, tone, statusText }) => (
        <LinkCard
          key={id}
          icon={TYPE_ICONS[type]}
          tone={tone}
          title={t(`sos.types.${type}`)}
          description={statusText}
          onPress={() => openAlert(id)}
        />
      ))}
    </Section>
  );
}
