import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useCalendar, useOnline, useOnlineWrite, useToday } from '@/hooks/data';
import { useMessage } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useSubmit } from '@/hooks/useSubmit';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import { disbursementWindow, needsComment } from '@/shared/applications/lifeCycle';
import type { ApplicationDetail } from '@/shared/contract/applications';
import { MAX_COMMENT_LENGTH, type StepAction } from '@/shared/applications/vocabulary';

export type SheetAction = Exclude<StepAction, 'submit'>;

interface Props {
  action: SheetAction;
  /** As the user saw it on choosing the action. Its version keeps a decision from landing on terms never seen. */
  application: ApplicationDetail;
  initialComment: string;
  onClose: () => void;
  /** The application has changed. The comment is handed back for the next try. */
  onReload: (comment: string) => void;
}

export function StepSheet({ action, application, initialComment, onClose, onReload }: Props): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const format = useFormat();
  const message = useMessage();
  const online = useOnline();
  const today = useToday();
  const days = disbursementWindow(application.decided_at, useCalendar(), today);
  const write = useOnlineWrite(`${action}Application`);
  const submission = useSubmit();
  const [comment, setComment] = useState(initialComment);
  const [disbursedOn, setDisbursedOn] = useState(today);
  const [tried, setTried] = useState(false);

  const lacksComment = needsComment(action) && comment.trim() === '';
  const outsideDays = disbursedOn < days.from || disbursedOn > days.to;
  const level = application.levels_done + 1;
  const consequence = action === 'approve' && level === application.required_levels ? 'approveLast' : action;

  function send(): void {
    setTried(true);
    if (lacksComment || outsideDays) return;
    const body = { version: application.version, comment, ...(action === 'disburse' && { disbursed_on: disbursedOn }) };
    void submission.run(() => write.run({ id: application.id, body }).then(onClose));
  }

  return (
    <Sheet
      title={t(`actionTitles.${action}`)}
      subtitle={joinParts(application.customer_name, application.amount && format.money(application.amount))}
      dirty={comment.trim() !== ''}
      busy={submission.isBusy}
      onClose={onClose}
    >
      <Text>{t(`consequences.${consequence}`, { level, required: application.required_levels })}</Text>
      {action === 'disburse' && (
        <DateField
          label={t('disbursedOn')}
          value={disbursedOn}
          min={days.from}
          max={days.to}
          onChange={setDisbursedOn}
          error={outsideDays ? message('disbursement_date_range') : null}
        />
      )}
      <TextField
        label={t(needsComment(action) ? 'comment' : 'optionalComment')}
        multiline
        maxLength={MAX_COMMENT_LENGTH}
        value={comment}
        onChange={setComment}
        error={tried && lacksComment ? message('comment_required') : null}
      />
      <ErrorNotice error={submission.error} onRetry={send} onReload={() => onReload(comment)} />
      <Button
        variant={action === 'reject' || action === 'withdraw' ? 'danger' : 'primary'}
        label={t(`actions.${action}`)}
        disabledReason={!online && t('common:needsConnection')}
        onPress={send}
      />
    </Sheet>
  );
}
