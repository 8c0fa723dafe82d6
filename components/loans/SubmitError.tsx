import type { ReactElement } from 'react';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Text } from '@/components/ui/Text';
import { useMessage } from '@/hooks/useErrorText';
import type { Submission } from '@/hooks/useSubmit';

/** Stands above a Save button, since the field at fault may have scrolled out of view. */
export function SubmitError({ submission }: { submission: Submission }): ReactElement {
  const message = useMessage();
  if (!submission.isShownInFields) return <ErrorNotice error={submission.error} />;
  return (
    <Text variant="label" tone="danger" center>
      {message('invalid')}
    </Text>
  );
}
