import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useOnline, useWriteState } from '@/hooks/data';
import type { DraftForm } from '@/hooks/useDraftForm';
import { useTranslation } from '@/hooks/useTranslation';
import { EDITOR_STEPS, isStepComplete, type EditorStep } from '@/lib/forms/draftForm';

interface Props {
  form: DraftForm;
  step: EditorStep;
  /** Review has been seen, so there is a short way back to it. */
  reviewed: boolean;
  onOpen: (step: EditorStep) => void;
  onReload: () => void;
}

export function EditorFooter({ form, step, reviewed, onOpen, onReload }: Props): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const online = useOnline();
  const parked = useWriteState(form.draft.id).state === 'parked';
  const previous = EDITOR_STEPS[EDITOR_STEPS.indexOf(step) - 1];
  const next = EDITOR_STEPS[EDITOR_STEPS.indexOf(step) + 1];

  function obstacle(): string | null {
    if (!isStepComplete(step, form.errors)) return t(next ? 'editor.incomplete' : 'editor.fixFirst');
    if (next) return null;
    if (!online) return t('editor.submitOffline');
    return parked || form.saveState === 'failed' ? t('editor.submitParked') : null;
  }

  async function submit(): Promise<void> {
    if (await form.submit()) router.dismissTo(`/applications/${form.draft.id}`);
  }

  const note = obstacle();
  const blocked = note !== null;
  return (
    <>
      {!next && !parked && <ErrorNotice error={form.submitError} onRetry={() => void submit()} onReload={onReload} />}
      <ButtonRow note={note}>
        {previous && <Button variant="secondary" label={t('editor.previous')} onPress={() => onOpen(previous)} />}
        {reviewed && next && next !== 'review' && (
          <Button
            variant="secondary"
            label={t('editor.steps.review')}
            disabled={blocked}
            onPress={() => onOpen('review')}
          />
        )}
        {next ? (
          <Button label={t('editor.next')} disabled={blocked} onPress={() => onOpen(next)} />
        ) : (
          <Button
            icon="paper-plane"
            label={t('editor.submit')}
            disabled={blocked}
            busy={form.isSubmitting}
            onPress={() => void submit()}
          />
        )}
      </ButtonRow>
    </>
  );
}
