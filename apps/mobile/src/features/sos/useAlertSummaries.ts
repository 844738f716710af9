import type { SosType } from '@civic/contract/phone';
import { useTranslation } from 'react-i18next';
import { type AlertPhase, getCancellationState, getPhase } from './delivery/localAlert';
import { useActiveAlerts } from './useSos';

export interface AlertSummary {
  id: string;
  type: SosType;
  phase: AlertPhase;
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
    return { id: alert.id, type: alert.type, phase, statusText };
  });
  return summaries.filter(
    (summary) =>
      summaries.find(({ type, statusText }) => type === summary.type && statusText === summary.statusText) === summary,
  );
}
