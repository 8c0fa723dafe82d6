import { useErrorText, useMessage } from '@/hooks/useErrorText';
import { ApiError } from '@/lib/api';
import type { Refusal } from '@/lib/offline/outbox/write';

/** Every conflict has the same words, whether the record's version or its state has moved on. */
export function useRefusalText(): (refusal: Refusal) => string {
  const errorText = useErrorText();
  const message = useMessage();
  return (refusal) =>
    (refusal.status === 409 && message('stale_version')) || errorText(new ApiError(refusal.status, refusal));
}
