import { type ComplaintSummary, getReopenDeadline, getReopenError } from '@civic/contract/phone';
import { router } from 'expo-router';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { FORM_PATHS } from '../reporting/formValues';
import { ReopenSheet } from './ReopenSheet';

/** `canReopen` is the server's answer, which a wrong clock on the phone cannot change. A list item lacks it. */
export function ReopenBar({ complaint }: { complaint: ComplaintSummary & { canReopen?: boolean } }): ReactElement {
  const { t } = useTranslation();
  const { now, formatDeadline } = useTimeFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { resolvedAt, reopenCount } = complaint;
  const errorCode = getReopenError(complaint, now);
  const canReopen = complaint.canReopen ?? errorCode === null;
  const isFinal = errorCode === 'reopenLimitReached' || errorCode === 'reopenWindowExpired';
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
      {!canReopen && isFinal && (
        <ActionBar hint={t(`errors.${errorCode}`)}>
          <Button
            variant="secondary"
            icon={MegaphoneIcon}
            label={t('reopening.reportAgain')}
            onPress={() => router.navigate(FORM_PATHS[complaint.kind], { dangerouslySingular: getFormKey })}
          />
        </ActionBar>
      )}
      {/* The key gives each reopen an empty form and its own idempotency key. */}
      <ReopenSheet key={reopenCount} complaint={complaint} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

/** A notification can open this screen above a form. A second copy would restore that form's idempotency key. */
function getFormKey(routeName: string, { draftId }: Record<string, string | string[]>): string {
  return String(draftId ?? routeName);
}
