import { minutesInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { DateField } from '@/components/ui/DateField';
import { Column, Row } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';
import { serverNow, useCalendar, useToday } from '@/hooks/data';
import { useFormat } from '@/hooks/useFormat';
import type { OutcomeForm } from '@/hooks/useOutcomeForm';
import { useTranslation } from '@/hooks/useTranslation';
import { clockText } from '@/lib/i18n/format';
import { addDays } from '@/shared/days';
import { MAX_BACKDATING_DAYS } from '@/shared/recovery/vocabulary';
import { Assumption } from './Assumption';

const STEP_MINUTES = 15;

const TIMES = Array.from({ length: minutesInDay / STEP_MINUTES }, (_, step) => {
  const value = step * STEP_MINUTES;
  return { value, label: clockText(value) };
});

interface Props {
  form: OutcomeForm;
  dialledAt: Date | undefined;
}

/** The execution time: now, unless the officer is writing up something earlier. */
export function HappenedAt({ form: { text, change, submission }, dialledAt }: Props): ReactElement {
  const { t } = useTranslation('recovery');
  const [format, today, calendar] = [useFormat(), useToday(), useCalendar()];
  const { happened } = text;

  function startChanging(): void {
    const at = dialledAt ?? serverNow();
    const minute = calendar.minuteOf(at);
    change({ happened: { day: calendar.dayOf(at), minute: minute - (minute % STEP_MINUTES) } });
  }

  if (!happened) {
    return (
      <Assumption
        icon="time-outline"
        text={dialledAt ? t('outcome.happenedAt', { time: format.time(dialledAt) }) : t('outcome.happenedNow')}
        hint={t('outcome.changeTime')}
        onChange={startChanging}
      />
    );
  }
  return (
    <Row top>
      <Column grow>
        <DateField
          label={t('outcome.day')}
          value={happened.day}
          min={addDays(today, -MAX_BACKDATING_DAYS)}
          max={today}
          error={submission.errorOf('executed_at')}
          onChange={(day) => change({ happened: { ...happened, day } })}
        />
      </Column>
      <SelectField
        label={t('outcome.time')}
        options={TIMES}
        value={happened.minute}
        onChange={(minute) => change({ happened: { ...happened, minute } })}
      />
    </Row>
  );
}
