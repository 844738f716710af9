import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

interface Submission {
  startSubmission: () => void;
  isPending: boolean;
  error: Error | null;
}

/** Runs one `action` at a time. On a slow phone a second tap can land before `isPending` has disabled the button. */
export function useSubmission(action: () => Promise<void>): Submission {
  const isRunningRef = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: action,
    onSettled: () => (isRunningRef.current = false),
  });

  function startSubmission(): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate();
  }

  return { startSubmission, isPending, error };
}
