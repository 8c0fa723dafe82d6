import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { DataList } from '@/components/ui/DataList';
import { ListDetail } from '@/components/ui/ListDetail';
import { RECORD_CARD_HEIGHT, RecordCard } from '@/components/ui/RecordCard';
import { useTranslation } from '@/hooks/useTranslation';
import type { Application } from '@/shared/contract/applications';
import { ApplicationRow } from './ApplicationRow';
import { ApplicationScreen } from './ApplicationScreen';

/** Opens the applications of the list inside it. */
export function BesideApplication({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('applications');
  return (
    <ListDetail kind="application" placeholder={t('choose')} renderDetail={(id) => <ApplicationScreen id={id} />}>
      {children}
    </ListDetail>
  );
}

const applicationCard = (application: Application): ReactElement => (
  <RecordCard id={application.id}>
    <ApplicationRow application={application} />
  </RecordCard>
);

type Props = Omit<ComponentProps<typeof DataList<Application>>, 'rowHeight' | 'renderItem'>;

export function ApplicationList(props: Props): ReactElement {
  return <DataList {...props} rowHeight={RECORD_CARD_HEIGHT} renderItem={applicationCard} />;
}
