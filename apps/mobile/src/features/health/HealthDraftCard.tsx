import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteDraftButton } from '../../drafts/DeleteDraftButton';
import type { DraftOfType } from '../../drafts/draft';
import { useDraftStatus } from '../../drafts/useDraftStatus';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { useAccount } from '../../session/useSession';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TileRow } from '../../ui/TileRow';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { HealthDetails } from './HealthDetails';

export function HealthDraftCard({ draft }: { draft: DraftOfType<'healthUpdate'> }): ReactElement {
  const { t } = useTranslation();
  const { formatListDate } = useTimeFormat();
  const { draftQueue } = useAccount();
  const { state, badge, explanation } = useDraftStatus(draft);
  useAnnouncement(badge.label);

  return (
    <Card>
      <TileRow
        icon={badge.icon}
        tone={badge.tone}
        title={badge.label}
        description={explanation}
        trailing={
          <Text variant="caption" color="textMuted">
            {formatListDate(draft.createdAt)}
          </Text>
        }
      />
      <HealthDetails content={draft.payload.content} />
      {state !== 'sending' && (
        <Row gap="sm" canWrap>
          {state === 'waiting' && (
            <Button
              isCompact
              variant="secondary"

              label={t('drafts.sendNow')}
              onPress={() => draftQueue.sendDrafts()}
              style={{ flexGrow: 1 }}
            />
          )}
          <DeleteDraftButton draftId={draft.id} />
        </Row>
      )}
    </Card>
  );
}
