import { focusManager, onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useDeviceServices } from '../../device/deviceServices';
import {
  type AlertPhase,
  getPhase,
  getRetryDeadlineMs,
  isBeingSent,
  type LocalAlert,
  needsBetterFix,
} from './delivery/localAlert';
import { useSmsBackup } from './useSmsBackup';
import { useActiveAlerts, useOptionalSosAccount, useSosAccount, useSosState } from './useSos';

const PHASE_HAPTICS: Partial<Record<AlertPhase, 'success' | 'warning'>> = {
  retrying: 'warning',
  notDelivered: 'warning',
  Sent: 'success',
  Acknowledged: 'success',
};

/** Runs the parts of SOS that must work on every screen. */
export function SosMonitor(): ReactElement | null {
  return useOptionalSosAccount() && <CitizenSosMonitor />;
}

function CitizenSosMonitor(): null {
  useSynchronizationTriggers();
  useWakeLock();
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
  const isNeeded = useActiveAlerts().some((alert) => needsWakeLock(alert, clock.now().getTime())) && !isSessionRevoked;
  useEffect(() => (isNeeded ? wakeLock.acquireLock() : undefined), [isNeeded, wakeLock]);
}

function needsWakeLock(alert: LocalAlert, nowMs: number): boolean {
  return isBeingSent(alert) || (needsBetterFix(alert, nowMs) && nowMs < getRetryDeadlineMs(alert));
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
  const { alert, isSessionRevoked } = useSosState();
  const isBlockedByRevocation = isSessionRevoked && alert !== null && getPhase(alert) === 'notDelivered';
  useEffect(() => {
    if (isBlockedByRevocation) router.navigate('/sos-alert');
  }, [isBlockedByRevocation]);
}

/** The composer stops the app's timers, so it opens by itself only once, after the last retry. */
function useAutomaticSms(): void {
  const { sosSender } = useSosAccount();
  const { alert } = useSosState();
  const openSmsBackup = useSmsBackup();
  const isInForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  const isDue = alert?.automaticSms === 'due' && getPhase(alert) === 'notDelivered';

  const openComposer = useEffectEvent(async () => {
    if (!alert) return;
    router.navigate('/sos-alert');
    await sosSender.recordSmsOpened(alert.id);
    openSmsBackup(alert);
  });
  useEffect(() => {
    if (isDue && isInForeground) void openComposer();
  }, [isDue, isInForeground]);
}

function subscribeToFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}
