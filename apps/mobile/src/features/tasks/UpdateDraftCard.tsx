import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteDraftButton } from '../../drafts/DeleteDraftButton';
import { useDraftStatus } from '../../drafts/useDraftStatus';
import { useAccount } from '../../session/useSession';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useCategoryName } from '../city/cityLabels';
import { PhotoTile } from '../photos/PhotoTile';
import type { UpdateDraft } from './groupTasks';
import { useTaskDetailQuery } from './taskQueries';

/** An official's update that the server does not have, with its remark and the reason. */
export function UpdateDraftCard({ draft }: { draft: UpdateDraft }): ReactElement {
  const { t } = useTranslation();
  const { draftQueue } = useAccount();
  const { complaint, content } = draft.payload;
  const { state, badge, explanation } = useDraftStatus(draft);
  const subject = [useCategoryName(complaint), complaint.complaintId].filter(Boolean).join(' · ');
  const photoSources = draft.photos.map(({ id }) => ({ photoId: id }));
  const isConflict = draft.refusal?.code === 'notFound' || draft.refusal?.code === 'invalidTransition';
  return (
    <Card>
      <Column gap="xs">
        <Row gap="xs" justify="space-between" canWrap>
          <Text variant="bodyStrong">
            {t('tasks.yourUpdate', { status: t(`complaints.statuses.${content.status}`) })}
          </Text>
          <Badge {...badge} />
        </Row>
        <Text variant="caption" color="textMuted">
          {state === 'refused' ? subject : explanation}
        </Text>
      </Column>
      {state === 'refused' &&
        (isConflict ? <ConflictNotice draft={draft} /> : <Notice tone="warning" message={explanation} />)}
      {content.remark !== '' && (
        <Text isUserText selectable>
          {content.remark}
        </Text>
      )}
      {photoSources.map((source) => (
        <PhotoTile key={source.photoId} source={source} allSources={photoSources} style={{ width: 72, height: 72 }} />
      ))}
      <Row gap="sm" canWrap>
        {!isConflict && (
          <Button
            isCompact
            variant="secondary"
            label={t('drafts.sendNow')}
            onPress={() => draftQueue.retryDraft(draft.id)}
            style={{ flexGrow: 1 }}
          />
        )}
        <DeleteDraftButton draftId={draft.id} />
      </Row>
    </Card>
  );
}

function ConflictNotice({ draft }: { draft: UpdateDraft }): ReactElement {
  return <Notice tone="warning" message={useConflictMessage(draft)} />;
}

function useConflictMessage({ payload, refusal }: UpdateDraft): string {
  const { t } = useTranslation();
  const { data: complaint, isFetchedAfterMount, isError } = useTaskDetailQuery(payload.complaint.id);
  if (refusal?.code === 'notFound') return t('tasks.conflicts.reassigned');
  // A cached copy predates the change.
  if (!complaint || !isFetchedAfterMount || isError) return t('tasks.conflicts.unknown');
  if (complaint.reopenCount > payload.complaint.reopenCount) return t('tasks.conflicts.reopened');

  const event = complaint.events.findLast(({ byName }) => byName !== null);
  if (!event?.byName) return t('tasks.conflicts.unknown');
  return t('tasks.conflicts.changed', { name: event.byName, status: t(`complaints.statuses.${event.toStatus}`) });
}
