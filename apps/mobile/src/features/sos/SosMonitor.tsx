import { focusManager, onlineManager } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useLayoutEffect, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useDeviceServices } from '../../device/deviceServices';
import {
  type AlertPhase,
  getPhase,
  getRetryDeadlineMs,
  isBeingSent,
  listAutomaticSmsAlerts,
  type LocalAlert,
  needsBetterFix,
} from './delivery/localAlert';
import { useOpenAlert } from './useOpenAlert';
import { useSmsBackup } from './useSmsBackup';
import { useActiveAlerts, useOptionalSosAccount, useSosAccount, useSosState } from './useSos';

const PHASE_HAPTICS: Partial<Record<AlertPhase, 'success' | 'warning'>> = {
  retrying: 'warning',
  notDelivered: 'warning',
  Sent: 'success',
  Acknowledged: 'success',
};

/** The alert screen hides any open modal. iOS would dismiss a composer that was presented above that modal. */
const IOS_COMPOSER_DELAY_MS = 1_000;

/** Runs the parts of SOS that must work on every screen. */
export function SosMonitor(): ReactElement | null {
  return useOptionalSosAccount() && <CitizenSosMonitor />;
}

function CitizenSosMonitor(): null {
  useSynchronizationTriggers();
  useWakeLock();
  useMonitoringPause();
  useUploadPause();
  usePhaseHaptics();
  useRevocationRedirect();
  useAutomaticSms();
  return null;
}

/** Leaving the foreground is a trigger too: Android then stops the timer that a locating alert waits for. */
function useSynchronizationTriggers(): void {
  const { sosSender } = useSosAccount();
  useEffect(() => void sosSender.synchronize(), [sosSender]);
  useEffect(() => focusManager.subscribe(() => void sosSender.synchronize()), [sosSender]);
  useEffect(() => onlineManager.subscribe(() => void sosSender.synchronize()), [sosSender]);
}

/** A screen timeout, often 30 s, would suspend the app, its retries and its GPS request. */
function useWakeLock(): void {
  const { wakeLock, clock } = useDeviceServices();
  // Each status poll changes this state, so the deadline is checked again.
  const { isSessionRevoked } = useSosState();
  const isWakeLockRequired =
    useActiveAlerts().some((alert) => needsWakeLock(alert, clock.now().getTime())) && !isSessionRevoked;
  useEffect(() => (isWakeLockRequired ? wakeLock.acquireLock() : undefined), [isWakeLockRequired, wakeLock]);
}

function needsWakeLock(alert: LocalAlert, nowMs: number): boolean {
  return isBeingSent(alert) || (needsBetterFix(alert, nowMs) && nowMs < getRetryDeadlineMs(alert));
}

/** On a weak network a monitoring batch would compete with an alert's requests. */
function useMonitoringPause(): void {
  const { eventReporter } = useDeviceServices();
  const { cancellations } = useStore(useSosAccount().sosSender.cancellationQueue.store);
  const activeAlerts = useActiveAlerts();
  const isPauseRequired = usePathname().startsWith('/sos-') || activeAlerts.length > 0 || cancellations.length > 0;
  // A layout effect runs before the effects that flush events at launch and after a render error.
  useLayoutEffect(
    () => (isPauseRequired ? eventReporter?.pauseSending() : undefined),
    [isPauseRequired, eventReporter],
  );
}

/** On a weak network a photo's upload would fill the connection that an alert needs. */
function useUploadPause(): void {
  const { draftQueue } = useSosAccount();
  const isPauseRequired = useActiveAlerts().some(isBeingSent);
  // A layout effect runs before the effect that sends the drafts at launch.
  useLayoutEffect(() => (isPauseRequired ? draftQueue.pauseUploads() : undefined), [isPauseRequired, draftQueue]);
}

function usePhaseHaptics(): void {
  const { system } = useDeviceServices();
  const { sosSender } = useSosAccount();
  useEffect(
    () =>
      sosSender.store.subscribe(({ alert }, { alert: previousAlert }) => {
        if (!alert || alert.id !== previousAlert?.id || getPhase(alert) === getPhase(previousAlert)) return;
        const haptic = PHASE_HAPTICS[getPhase(alert)];
        if (haptic) system.playHaptic(haptic);
      }),
    [sosSender, system],
  );
}

/** Shows Call and SMS, instead of Welcome, when a revocation leaves an alert undelivered. */
function useRevocationRedirect(): void {
  const { isSessionRevoked } = useSosState();
  const undeliveredId = useActiveAlerts().find((alert) => getPhase(alert) === 'notDelivered')?.id;
  const openAlert = useEffectEvent(useOpenAlert());
  useEffect(() => {
    if (isSessionRevoked && undeliveredId !== undefined) openAlert(undeliveredId);
  }, [isSessionRevoked, undeliveredId]);
}

/** Opens the composer for the undelivered alerts, over the first one's screen. Deferred while the picker is open. */
function useAutomaticSms(): void {
  const { sosSender } = useSosAccount();
  const { clock } = useDeviceServices();
  const dueAlertId = listAutomaticSmsAlerts(useActiveAlerts(), clock.now().getTime())[0]?.id;
  const openAlert = useEffectEvent(useOpenAlert());
  const { openComposer } = useSmsBackup();
  const isInForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  const canOpenComposer = usePathname() !== '/sos-picker' && isInForeground;

  const openComposerIfDue = useEffectEvent(async () => {
    const alerts = await sosSender.claimAutomaticSms();
    if (alerts.length > 0) openComposer(alerts);
  });
  useEffect(() => {
    if (!canOpenComposer || dueAlertId === undefined) return;
    openAlert(dueAlertId);
    if (Platform.OS !== 'ios') return void openComposerIfDue();
    const timer = setTimeout(() => void openComposerIfDue(), IOS_COMPOSER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canOpenComposer, dueAlertId]);
}

function subscribeToFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}
