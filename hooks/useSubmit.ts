import { useCallback, useRef, useState } from 'react';
import { ApiError } from '@/lib/api';
import { haptics } from '@/lib/device/haptics';
import type { MessageParams } from '@/shared/messages';
import { Problem } from '@/shared/problem';
import { useMessage } from './useErrorText';

export interface Submission {
  /** Resolves to whether the task succeeded. A second tap while it runs is ignored. */
  run(task: () => Promise<unknown>): Promise<boolean>;
  isBusy: boolean;
  /** Why the last attempt failed. */
  error: unknown;
  /** All that was wrong is shown beside the form's fields. */
  isShownInFields: boolean;
  errorOf(field: string): string | undefined;
  reset(): void;
}

function faultsOf(error: unknown): { fields: Record<string, string>; params?: MessageParams } {
  if (error instanceof Problem) return { fields: error.details.fields ?? {}, params: error.details.params };
  return error instanceof ApiError ? { fields: error.fieldCodes, params: error.params } : { fields: {} };
}

/** Saves a form, whether the rules refuse it here or on the server. `fields` are those that can show an error. */
export function useSubmit(fields: readonly string[] = []): Submission {
  const message = useMessage();
  const [attempt, setAttempt] = useState<{ isBusy?: boolean; error?: unknown }>({});
  const isRunning = useRef(false);

  const run = useCallback<Submission['run']>(async (task) => {
    if (isRunning.current) return false;
    isRunning.current = true;
    setAttempt({ isBusy: true });
    try {
      await task();
      haptics.success();
      setAttempt({});
      return true;
    } catch (error) {
      setAttempt({ error });
      return false;
    } finally {
      isRunning.current = false;
    }
  }, []);
  const reset = useCallback(() => setAttempt((last) => (last.error ? {} : last)), []);

  const faults = faultsOf(attempt.error);
  const faulty = Object.keys(faults.fields);
  return {
    run,
    isBusy: attempt.isBusy ?? false,
    error: attempt.error,
    isShownInFields: faulty.length > 0 && faulty.every((field) => fields.includes(field)),
    errorOf: (field) => message(faults.fields[field], faults.params),
    reset,
  };
}
