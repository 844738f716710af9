import * as z from 'zod';
import type { StoreApi } from 'zustand';

/** The conditions that the fake device services simulate. */
export const fakeSettingsSchema = z.object({
  location: z
    .enum(['notAsked', 'allowed', 'inaccurate', 'approximate', 'denied', 'blocked', 'switchedOff', 'noSignal'])
    .default('allowed'),
  lastKnownFix: z.enum(['none', 'old']).default('none'),
  camera: z.enum(['notAsked', 'allowed', 'denied', 'blocked']).default('allowed'),
  notifications: z.enum(['notAsked', 'allowed', 'denied', 'blocked']).default('notAsked'),
  /** The user's answer to the system's dialog for a permission that is `notAsked`. */
  permissionAnswer: z.enum(['allowed', 'denied', 'pending']).default('allowed'),
  network: z.enum(['online', 'offline']).default('online'),
  sms: z.enum(['available', 'unavailable']).default('available'),
});

type FakeSettings = z.infer<typeof fakeSettingsSchema>;
export type FakeSettingsStore = StoreApi<FakeSettings>;
