import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../session/useSession';
import type { DraftOfType, DraftPayload } from './draft';

/** Returns the signed-in user's drafts of one type, oldest first. */
export function useDrafts<Type extends DraftPayload['type']>(type: Type): DraftOfType<Type>[] {
  return useStore(
    useAccount().draftQueue.store,
    useShallow(({ drafts }) => drafts.filter((draft): draft is DraftOfType<Type> => draft.payload.type === type)),
  );
}

export function useDraftCount(): number {
  return useStore(useAccount().draftQueue.store, ({ drafts }) => drafts.length);
}

export function useIsSendingDraft(id: string): boolean {
  return useStore(useAccount().draftQueue.store, ({ sendingIds }) => sendingIds.includes(id));
}

export function useIsSendingAnyDraft(): boolean {
  return useStore(useAccount().draftQueue.store, ({ sendingIds }) => sendingIds.length > 0);
}

/** Sends the drafts at launch, on return to the foreground and on reconnection. */
export function useDraftTriggers(): void {
  const { draftQueue } = useAccount();
  useEffect(() => {
    function sendIfActive(isActive: boolean): void {
      if (isActive) void draftQueue.sendDrafts();
    }
    void draftQueue.sendDrafts();
    const unsubscribeFunctions = [focusManager.subscribe(sendIfActive), onlineManager.subscribe(sendIfActive)];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [draftQueue]);
}
