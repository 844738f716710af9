import { type ComplaintSummary, getReopenDeadline, getReopenError } from '@civic/contract/phone';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { ReopenSheet } from './ReopenSheet';

/** `canReopen` is the server's answer, which a wrong clock on the phone cannot change. */
export function ReopenBar({ complaint, canReopen }: { complaint: ComplaintSummary; canReopen: boolean }): ReactElement {
  const { t } = useTranslation();
  const { now, formatDeadline } = useTimeFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { status, resolvedAt, reopenCount } = complaint;
  const errorCode = getReopenError(complaint, now);
  return (
    <>
      {canReopen && resolvedAt !== null && (
        <ActionBar hint={t('reopening.deadline', { time: formatDeadline(getReopenDeadline(resolvedAt)) })}>
          <Button
            variant="secondary"
            icon={ArrowCounterClockwiseIcon}
            label={t('reopening.action')}
            onPress={() => setIsSheetOpen(true)}
          />
        </ActionBar>
      )}
      {!canReopen && status === 'Resolved' && errorCode && <ActionBar hint={t(`errors.${errorCode}`)} />}
      {/* The key gives each reopen an empty form and its own idempotency key. */}
      <ReopenSheet key={reopenCount} complaint={complaint} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
