import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DataList } from '@/components/ui/DataList';
import { ListDetail, useListDetail } from '@/components/ui/ListDetail';
import type { Application } from '@/shared/contract/applications';
import { ApplicationRow } from './ApplicationRow';
import { ApplicationScreen } from './ApplicationScreen';

/** Opens the applications of the list inside it. */
export function BesideApplication({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('applications');
  return (
    <ListDetail path="/applications" placeholder={t('choose')} renderDetail={(id) => <ApplicationScreen id={id} />}>
      {children}
    </ListDetail>
  );
}

type Props = Omit<ComponentProps<typeof DataList<Application>>, 'keyOf' | 'renderItem'>;

export function ApplicationList(props: Props): ReactElement {
  const { open, selectedId } = useListDetail();
  return (
    <DataList
      {...props}
      keyOf={(application) => application.id}
      renderItem={(application) => (
        <Card onPress={() => open(application.id)} selected={application.id === selectedId}>
          <ApplicationRow application={application} />
        </Card>
      )}
    />
  );
}
