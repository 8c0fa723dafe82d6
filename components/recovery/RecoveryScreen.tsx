import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { LoanScreen } from '@/components/loans/LoanScreen';
import { Button } from '@/components/ui/Button';
import { DataList } from '@/components/ui/DataList';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListDetail } from '@/components/ui/ListDetail';
import { Pills } from '@/components/ui/Pills';
import { Screen } from '@/components/ui/Screen';
import { layout } from '@/constants/theme';
import { useList } from '@/hooks/data';
import { useAssignLoan } from '@/hooks/useAssignLoan';
import type { OutcomeTarget } from '@/hooks/useOutcomeForm';
import { useTranslation } from '@/hooks/useTranslation';
import type { WorkItem, Worklist } from '@/shared/contract/recovery';
import { COUNT_CAP, WORK_LISTS, type WorkList } from '@/shared/recovery/vocabulary';
import { OutcomeSheet } from './outcome/OutcomeSheet';
import { WORK_CARD_HEIGHT, WorkCard } from './WorkCard';

const countText = (count: number): string => (count < COUNT_CAP ? String(count) : `${COUNT_CAP - 1}+`);

export function RecoveryScreen(): ReactElement {
  const { t } = useTranslation('loans');
  return (
    <ListDetail kind="loan" placeholder={t('choose')} renderDetail={(id) => <LoanScreen id={id} />}>
      <WorkLists />
    </ListDetail>
  );
}

function WorkLists(): ReactElement {
  const { t } = useTranslation(['recovery', 'common']);
  const asked = useLocalSearchParams().list;
  const name = WORK_LISTS.find((candidate) => candidate === asked) ?? 'today';
  const list = useList('getWorklist', { query: { list: name } });
  // The strip's edge can fall between two pills and hide the last list. A tablet has room for them all.
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= layout.tablet;
  const assignment = useAssignLoan();
  const [target, setTarget] = useState<OutcomeTarget | null>(null);
  const renderCard = useCallback(
    (item: WorkItem) => <WorkCard item={item} assignment={assignment} onRecord={setTarget} />,
    [assignment],
  );

  // The pills keep their counts, and so their places, while another list loads.
  const [counts, setCounts] = useState<Worklist['counts']>();
  if (list.data && list.data.counts !== counts) setCounts(list.data.counts);

  function show(next: WorkList): void {
    assignment.reset();
    router.setParams({ list: next });
  }

  function emptyState(): EmptyStateProps {
    const next = name === 'unassigned' || (name !== 'mine' && counts?.mine) ? 'mine' : 'unassigned';
    const shown = name === 'today' && !counts?.mine ? 'mine' : name;
    return {
      icon: shown === 'today' ? 'checkmark-done' : 'flag-outline',
      tone: shown === 'today' ? 'success' : 'neutral',
      title: t(`empty.${shown}.title`),
      text: t(`empty.${shown}.text`),
      action: <Button variant="secondary" label={t(`seeList.${next}`)} onPress={() => show(next)} />,
    };
  }

  const options = WORK_LISTS.map((value) => ({
    value,
    label: t(`lists.${value}`),
    count: counts && countText(counts[value]),
  }));
  return (
    <Screen title={t('common:tabs.recovery')} read={list} scroll={false}>
      <DataList<WorkItem>
        list={list}
        header={
          <>
            <Pills scroll={!isTablet} label={t('listFilter')} options={options} value={name} onChange={show} />
            <ErrorNotice error={assignment.error} />
          </>
        }
        rowHeight={WORK_CARD_HEIGHT}
        renderItem={renderCard}
        empty={emptyState()}
      />
      {target && <OutcomeSheet target={target} onClose={() => setTarget(null)} />}
    </Screen>
  );
}
