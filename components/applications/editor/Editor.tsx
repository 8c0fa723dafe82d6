import { useState, type ReactElement } from 'react';
import { ParkedNotice } from '@/components/sync/ParkedNotice';
import { BusyOverlay } from '@/components/ui/BusyOverlay';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import type { Read } from '@/hooks/data';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useErrorText } from '@/hooks/useErrorText';
import { useTranslation } from '@/hooks/useTranslation';
import { openingStep, type EditorStep } from '@/lib/forms/draftForm';
import type { ApplicationDetail } from '@/shared/contract/applications';
import { ReturnedNotice } from '../Notices';
import { CollateralStep } from './CollateralStep';
import { EditorFooter } from './EditorFooter';
import { ProductStep } from './ProductStep';
import { PurposeStep } from './PurposeStep';
import { ReviewStep } from './ReviewStep';
import { StepHeading } from './StepHeading';
import { TermsStep } from './TermsStep';

const STEP_VIEWS = {
  product: ProductStep,
  terms: TermsStep,
  purpose: PurposeStep,
  collateral: CollateralStep,
  review: ReviewStep,
};

interface Props {
  application: ApplicationDetail;
  read: Read<unknown>;
  /** The user has begun to work on this version of the application. */
  onTouch: () => void;
  onReload: () => void;
}

export function Editor({ application, read, onTouch, onReload }: Props): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const errorText = useErrorText();
  const form = useDraftForm(application, onTouch);
  const [step, setStep] = useState(() => openingStep(application));
  const [reviewed, setReviewed] = useState(false);
  const StepView = STEP_VIEWS[step];
  useLeaveGuard(form.saveState === 'failed');

  function open(target: EditorStep): void {
    onTouch();
    if (step === 'review') setReviewed(true);
    setStep(target);
  }

  return (
    <Screen
      title={application.number || t('unnumbered')}
      back
      read={read}
      contentKey={step}
      footer={<EditorFooter form={form} step={step} reviewed={reviewed} onOpen={open} onReload={onReload} />}
    >
      <StepHeading step={step} form={form} />
      {form.saveState === 'failed' && (
        <Notice tone="danger" title={errorText(form.saveError)}>
          <Button variant="secondary" icon="refresh" label={t('common:retry')} onPress={form.saveAgain} />
        </Notice>
      )}
      <ParkedNotice id={application.id} />
      <ReturnedNotice application={application} />
      <StepView form={form} onOpen={open} />
      <BusyOverlay visible={form.isSubmitting} />
    </Screen>
  );
}
