import { useState, type ReactElement } from 'react';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';
import type { ApplicationDetail } from '@/shared/contract/applications';
import { ActionBar, hasActions } from './detail/ActionBar';
import { ApplicationBody } from './detail/ApplicationBody';
import { StepSheet, type SheetAction } from './detail/StepSheet';

export function ApplicationScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('applications');
  const read = useRead('getApplication', { id });
  const [chosen, setChosen] = useState<{ action: SheetAction; application: ApplicationDetail }>();
  const [keptComment, setKeptComment] = useState('');
  const application = read.data;

  function close(comment: string): void {
    setKeptComment(comment);
    setChosen(undefined);
  }

  return (
    <Screen
      title={application?.number || t('title')}
      back
      read={read}
      footer={
        application &&
        hasActions(application) && (
          <ActionBar application={application} onChoose={(action) => setChosen({ action, application })} />
        )
      }
    >
      <Loaded read={read}>{(loaded) => <ApplicationBody application={loaded} />}</Loaded>
      {chosen && (
        <StepSheet
          {...chosen}
          initialComment={keptComment}
          onClose={() => close('')}
          onReload={(comment) => void read.refetch().then(() => close(comment))}
        />
      )}
    </Screen>
  );
}
