import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';
import { hasFreshFix, type LocalAlert } from '../delivery/localAlert';
import { useLocationPrompt } from '../useLocationPrompt';

/**
 * Says what the alert's position lacks, if anything. Only for an alert that is no longer being sent, because a
 * permission dialog stops the retry timer.
 */
export function LocationNotice({ alert }: { alert: LocalAlert }): ReactElement | null {
  const { t } = useTranslation();
  const prompt = useLocationPrompt();

  function getMessage(): string | null {
    if (!alert.fix) return t('sos.noLocationAdvice');
    if (!hasFreshFix(alert)) return t('sos.earlierLocationAdvice');
    return prompt?.isApproximate ? t('sos.approximateLocationAdvice') : null;
  }

  const message = getMessage();
  return message ? <Notice tone="warning" icon={GpsSlashIcon} message={message} action={prompt?.action} /> : null;
}
