import type { ReactElement } from 'react';
import { AmountField } from '@/components/ui/AmountField';
import { Field } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { Pills } from '@/components/ui/Pills';
import { TextField } from '@/components/ui/TextField';
import { useLanguage } from '@/hooks/useLanguage';
import { useTranslation } from '@/hooks/useTranslation';
import { readDetails, type DetailName, type DetailsText } from '@/lib/forms/actionDetails';
import type { LoanDetail } from '@/shared/contract/loans';
import { MAX_DETAIL_LENGTHS, NOTICE_CHANNELS, NOTICE_STAGES, type ActionType } from '@/shared/recovery/vocabulary';
import { DayChoice } from '../DayChoice';
import { RestructureTable } from './RestructureTable';

interface Props {
  type: ActionType;
  loan: LoanDetail;
  text: DetailsText;
  /** Also asks for what is known only afterwards: who was met, and how a notice was sent. */
  isOutcome?: boolean;
  errorOf: (field: DetailName) => string | undefined;
  onChange: (edit: Partial<DetailsText>) => void;
}

/** What one type of action asks for beyond its result. */
export function DetailFields({ type, loan, text, isOutcome, errorOf, onChange }: Props): ReactElement | null {
  const { t } = useTranslation('recovery');
  const language = useLanguage();
  const field = (name: DetailName) => ({
    label: t(`fields.${name}`),
    value: text[name],
    error: errorOf(name),
    onChange: (value: string) => onChange({ [name]: value }),
  });

  switch (type) {
    case 'call':
      return null;
    case 'visit':
      return isOutcome ? (
        <TextField {...field('met')} maxLength={MAX_DETAIL_LENGTHS.met} autoCapitalize="words" />
      ) : null;
    case 'notice':
      return (
        <>
          <Field label={t('fields.stage')}>
            <Pills
              {...field('stage')}
              options={NOTICE_STAGES.map((value) => ({ value, label: t(`stages.${value}`) }))}
            />
          </Field>
          <DayChoice {...field('pay_by')} optional shortcuts={['inAWeek', 'inTwoWeeks']} />
          {isOutcome && (
            <Field label={t('fields.sent_by')}>
              <Pills
                {...field('sent_by')}
                options={NOTICE_CHANNELS.map((value) => ({ value, label: t(`channels.${value}`) }))}
              />
            </Field>
          )}
        </>
      );
    case 'restructure':
      return (
        <>
          <Row top>
            <Column grow>
              <TextField {...field('term_months')} inputMode="numeric" maxLength={3} />
            </Column>
            <Column grow>
              <TextField {...field('rate_pct')} inputMode="decimal" maxLength={8} />
            </Column>
          </Row>
          <RestructureTable loan={loan} details={readDetails(type, text, language).details} />
        </>
      );
    case 'legal':
      return (
        <>
          <TextField {...field('counsel')} maxLength={MAX_DETAIL_LENGTHS.counsel} autoCapitalize="words" />
          <TextField
            {...field('case_number')}
            maxLength={MAX_DETAIL_LENGTHS.case_number}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <AmountField {...field('amount_claimed')} />
          <DayChoice {...field('next_hearing')} optional shortcuts={[]} />
        </>
      );
  }
}
