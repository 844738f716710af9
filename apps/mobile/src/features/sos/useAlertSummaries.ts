import type { SosType } from '@civic/contract/phone';
import type { Tone } from '@civic/theme';
import type { Icon } from 'phosphor-react-native';
import { useTranslation } from 'react-i18next';
import { CANCELLATION_APPEARANCE, PHASE_APPEARANCES } from './appearance';
import { getCancellationState, getPhase } from './delivery/localAlert';
import { useActiveAlerts } from './useSos';

export interface AlertSummary {
  id: string;
  type: SosType;
  icon: Icon;
  tone: Tone;
  statusText: string;
}

/** Summarises the active alerts, the selected one first. Repeats with the same type and status have one summary. */
export function useAlertSummaries(): AlertSummary[] {
  const { t } = useTranslation();
  const summaries = useActiveAlerts().map((alert) => {
    const phase = getPhase(alert);
    const cancellationState = getCancellationState(alert);
    const statusText = t(
      cancellationState ? `sos.cancellationStates.${cancellationState}` : `sos.phases.${phase}.title`,
    );
    const appearance = cancellationState ? CANCELLATION_APPEARANCE : PHASE_APPEARANCES[phase];
    return { id: alert.id, type: alert.type, statusText, ...appearance };
  });
  return summaries.filter(
    (summary) =>
      summaries.find(({ type, statusText }) => type === summary.type && statusText === summary.statusText) === summary,
  );
}
