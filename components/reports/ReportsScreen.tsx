import { type ReactElement, useState } from 'react';
import { openDocument } from '@/components/documents/DocumentRow';
import { BusyOverlay } from '@/components/ui/BusyOverlay';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useOnline, useRead, useToday } from '@/hooks/data';
import { useTatExport } from '@/hooks/useTatExport';
import { useTranslation } from '@/hooks/useTranslation';
import type { TatQuery } from '@/shared/contract/reports';
import { addDays } from '@/shared/days';
import { rangeErrors } from '@/shared/reports/tat';
import { PastExports } from './PastExports';
import { TatFigures } from './TatFigures';
import { TatFilters } from './TatFilters';

const DEFAULT_RANGE_DAYS = 30;

function ExportButton({ scope, isValid }: { scope: TatQuery; isValid: boolean }): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const online = useOnline();
  const tatExport = useTatExport(scope);
  const run = (): void => void tatExport.run().then((document) => document && openDocument(document.id));
  return (
    <>
      <ErrorNotice error={tatExport.error} onRetry={run} />
      <Button
        icon="document-text-outline"
        label={t('export')}
        busy={tatExport.isPending}
        disabledReason={online ? !isValid && t('fixDates') : t('common:needsConnection')}
        onPress={run}
      />
      <BusyOverlay visible={tatExport.isPending} />
    </>
  );
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  // Until the user chooses, the range follows the date, for an app that is left open overnight.
  const [chosen, setChosen] = useState<TatQuery>();
  const scope = chosen ?? { from: addDays(today, 1 - DEFAULT_RANGE_DAYS), to: today };
  const errors = rangeErrors(scope);
  const read = useRead('getTatReport', { query: scope }, { enabled: !errors });

  return (
    <Screen title={t('tabs.reports')} read={read} footer={<ExportButton scope={scope} isValid={!errors} />}>
      <TatFilters scope={scope} errors={errors} onChange={setChosen} />
      {!errors && <Loaded read={read}>{(report) => <TatFigures report={report} />}</Loaded>}
      <PastExports />
    </Screen>
  );
}
