import { useMemo, useRef, useState } from 'react';
import { draftTextOf, readDraftText, type DraftText } from '@/lib/forms/draftForm';
import type { TermsErrors } from '@/shared/applications/validation';
import type { ApplicationDetail } from '@/shared/contract/applications';
import { useDraftSaver, useOnlineWrite } from './data';
import { useLanguage } from './useLanguage';
import { useSubmit } from './useSubmit';

export interface DraftForm {
  text: DraftText;
  /** The application as it stands with what has been typed. */
  draft: ApplicationDetail;
  errors: TermsErrors;
  change(edit: Partial<DraftText>): void;
  saveState: 'idle' | 'saving' | 'saved' | 'failed';
  saveError: Error | null;
  saveAgain(): void;
  /** Waits for the draft to sync, then submits it. Resolves to whether it was submitted. */
  submit(): Promise<boolean>;
  isSubmitting: boolean;
  submitError: unknown;
}

/** The editor's state. Every change goes to disk, and from there to the server. */
export function useDraftForm(application: ApplicationDetail, onTouch: () => void): DraftForm {
  const language = useLanguage();
  const saver = useDraftSaver(application);
  const submission = useOnlineWrite('submitApplication');
  const [text, setText] = useState(() => draftTextOf(application, language));
  const submitting = useSubmit();
  // Two changes can arrive before the form draws again.
  const latest = useRef(text);
  const { terms, errors } = useMemo(() => readDraftText(text, language), [text, language]);
  const collateral = terms.collateral.map((item) => ({ ...item, application_id: application.id }));

  function change(edit: Partial<DraftText>): void {
    onTouch();
    latest.current = { ...latest.current, ...edit };
    setText(latest.current);
    void saver.save(readDraftText(latest.current, language).terms);
  }

  function submit(): Promise<boolean> {
    onTouch();
    return submitting.run(async () => submission.run({ id: application.id, body: { version: await saver.settle() } }));
  }

  return {
    text,
    draft: { ...application, ...terms, collateral },
    errors,
    change,
    saveState: saver.state,
    saveError: saver.error,
    saveAgain: () => change({}),
    submit,
    isSubmitting: submitting.isBusy,
    submitError: submitting.error,
  };
}
