import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAccount } from '../session/useSession';

/**
 * Stores a half-filled form under `storageKey` at each change.
 * Returns a function that stops storing and deletes the stored values. Call it after a submission.
 */
export function useFormStorage<Values extends FieldValues>(
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
  storageKey: string,
  hasUserInput: (values: Values) => boolean,
): () => Promise<void> {
  const { userStorage } = useAccount();
  const isSubmittedRef = useRef(false);

  useEffect(() => {
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        if (isSubmittedRef.current) return;
        const write = hasUserInput(values)
          ? userStorage.setValue(storageKey, values)
          : userStorage.removeValue(storageKey);
        // The input is still on the screen, and submitting reports a storage failure.
        write.catch(() => undefined);
      },
    });
  }, [hasUserInput, storageKey, subscribe, userStorage]);

  return async () => {
    isSubmittedRef.current = true;
    await userStorage.removeValue(storageKey);
  };
}
