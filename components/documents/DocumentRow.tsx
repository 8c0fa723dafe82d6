import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { type IconName, IconTile } from '@/components/ui/Icon';
import { Column, Divider } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useLiveDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/lib/i18n/joinParts';
import { PRODUCTS } from '@/shared/applications/vocabulary';
import type { DocumentRecord } from '@/shared/contract/documents';
import type { DocumentKind, DocumentStatus } from '@/shared/documents/vocabulary';
import { DocumentFailure } from './DocumentFailure';

const KIND_ICONS: Record<DocumentKind, IconName> = {
  memorandum: 'document-text',
  offer_letter: 'ribbon',
  demand_notice: 'mail',
  tat_report: 'stats-chart',
};

const STATUS_TONES: Record<DocumentStatus, Tone> = { generating: 'info', ready: 'success', failed: 'danger' };

export const openDocument = (id: string): void => router.push(`/documents/${id}`);

function DocumentRow({ listed }: { listed: DocumentRecord }): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const format = useFormat();
  const document = useLiveDocument(listed);
  const { id, kind, status, scope } = document;
  const product = PRODUCTS.find((known) => known === scope?.product);
  const range = scope && `${format.shortDay(scope.from)} – ${format.shortDay(scope.to)}`;
  const about = joinParts(document.subject, range, product && t(`common:products.${product}`));

  return (
    <Column gap="sm" testID="document">
      <ListRow
        title={t(`kinds.${kind}`)}
        subtitle={about}
        leading={<IconTile name={KIND_ICONS[kind]} />}
        trailing={
          <Column aria-live="polite">
            <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
          </Column>
        }
        onPress={() => openDocument(id)}
      >
        <Text variant="caption">{joinParts(document.created_by_name, format.dateTime(document.created_at))}</Text>
      </ListRow>
      {status === 'failed' && <DocumentFailure document={document} />}
    </Column>
  );
}

/** A row of a card, under a line. */
export const documentRow = (document: DocumentRecord): ReactElement => (
  <Fragment key={document.id}>
    <Divider />
    <DocumentRow listed={document} />
  </Fragment>
);
