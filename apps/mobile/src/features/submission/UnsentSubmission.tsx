import { getCategoryCode } from '@civic/contract/phone';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteDraftButton } from '../../drafts/DeleteDraftButton';
import { ALREADY_RECEIVED_CODE } from '../../drafts/deliverDraft';
import type { DraftOfType } from '../../drafts/draft';
import { useIsSendingDraft } from '../../drafts/useDrafts';
import { useDraftStatus } from '../../drafts/useDraftStatus';
import { useAccount } from '../../session/useSession';
import { ActionBar } from '../../ui/ActionBar';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { goBack } from '../../ui/goBack';
import { HaloIcon } from '../../ui/HaloIcon';
import { Row } from '../../ui/layout';
import { ScrollScreen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StateMessage } from '../../ui/StateMessage';
import { Text } from '../../ui/Text';
import { useRunWhenFocused } from '../../ui/useRunWhenFocused';
import { useIsShortWindow } from '../../ui/windowSize';
import { EarlierBinComplaint } from '../bins/EarlierBinComplaint';
import { useCategoryName } from '../city/cityLabels';
import { PhotoTile } from '../photos/PhotoTile';
import { EditDraftButton } from './EditDraftButton';

const CARD_BUTTON_PROPS = { isCompact: true, variant: 'secondary', style: { flexGrow: 1 } } as const;

export function UnsentSubmission({ draft }: { draft: DraftOfType<'complaint'> }): ReactElement {
  const { t } = useTranslation();
  const { draftQueue } = useAccount();
  const runWhenFocused = useRunWhenFocused();
  const { content } = draft.payload;
  const { state, badge, explanation } = useDraftStatus(draft);
  const isSending = useIsSendingDraft(draft.id);
  const categoryName = useCategoryName({ kind: content.kind, category: getCategoryCode(content) });
  const photoSources = draft.photos.map(({ id }) => ({ photoId: id }));
  const isShortWindow = useIsShortWindow();
  const hasArrived = draft.refusal?.code === ALREADY_RECEIVED_CODE;
  // Unchanged, a refused draft is likely to be refused again.
  const isEditNeeded = draft.refusal !== null && !hasArrived;
  const sendButtonProps = {
    label: t(isSending ? 'drafts.sending' : 'drafts.sendNow'),
    isBusy: isSending,
    onPress: () => void draftQueue.retryDraft(draft.id),
  };

  const footer = (
    <ActionBar isPlain={!isShortWindow}>
      {draft.refusal === null && <Button {...sendButtonProps} />}
      {isEditNeeded && <EditDraftButton draft={draft} />}
      {hasArrived && <Button label={t('submission.track')} onPress={() => router.navigate(`/complaint/${draft.id}`)} />}
      <Button variant="secondary" label={t('common.backToHome')} onPress={() => router.dismissTo('/')} />
    </ActionBar>
  );
  return (
    <ScrollScreen header={<ScreenHeader title={t(`complaints.kinds.${content.kind}`)} />} footer={footer}>
      <StateMessage
        illustration={<HaloIcon icon={badge.icon} tone={state === 'waiting' ? 'warning' : badge.tone} />}
        title={t(`submission.${state}Title`)}
        message={state === 'refused' ? explanation : t(`submission.${state}Message`)}
      />
      {content.kind === 'bin' && draft.refusal?.code === 'binAlreadyReported' && (
        <EarlierBinComplaint code={content.qrPayload} />
      )}
      <Card>
        <Row gap="sm" justify="space-between" canWrap>
          <Text variant="bodyStrong">{categoryName}</Text>
          <Badge {...badge} />
        </Row>
        {content.description !== '' && (
          <Text isUserText selectable color="textMuted">
            {content.description}
          </Text>
        )}
        {photoSources.length > 0 && (
          <Row gap="sm">
            {photoSources.map((source) => (
              <PhotoTile
                key={source.photoId}
                source={source}
                allSources={photoSources}
                style={{ width: 72, height: 72 }}
              />
            ))}
          </Row>
        )}
        <Row gap="sm" canWrap>
          {draft.refusal === null && <EditDraftButton draft={draft} {...CARD_BUTTON_PROPS} />}
          {isEditNeeded && <Button {...sendButtonProps} {...CARD_BUTTON_PROPS} />}
          <DeleteDraftButton draftId={draft.id} onDeleted={() => runWhenFocused(goBack)} />
        </Row>
      </Card>
    </ScrollScreen>
  );
}
