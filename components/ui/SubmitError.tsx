import type { ReactElement } from 'react';
import { useMessage } from '@/hooks/useErrorText';
import type { Submission } from '@/hooks/useSubmit';
import { ErrorNotice } from './ErrorNotice';
import { Text } from './Text';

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
