import { type ReactElement, useState } from 'react';
import { BusyOverlay } from '@/components/ui/BusyOverlay';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useAccount, useOnline, useOnlineWrite } from '@/hooks/data';
import { useLanguage } from '@/hooks/useLanguage';
import { useTranslation } from '@/hooks/useTranslation';
import type { Application } from '@/shared/contract/applications';
import { APPLICATION_DOCUMENT_KINDS, type ApplicationDocumentKind } from '@/shared/documents/vocabulary';
import { applicationDocumentRefusal, mayGenerate } from '@/shared/documents/rules';

export type DocumentedApplication = Pick<Application, 'id' | 'status' | 'submitted_at'>;

/** The documents that this user can generate for the application now. */
export function GenerateButtons({ application }: { application: DocumentedApplication }): ReactElement | null {
  const { t } = useTranslation(['documents', 'common']);
  const { user } = useAccount();
  const [language, online] = [useLanguage(), useOnline()];
  const create = useOnlineWrite('createApplicationDocument');
  const [asked, setAsked] = useState<ApplicationDocumentKind>('memorandum');

  const kinds = APPLICATION_DOCUMENT_KINDS.filter(
    (kind) => mayGenerate(kind, user.role) && !applicationDocumentRefusal(kind, application),
  );
  if (kinds.length === 0) return null;

  function generate(kind: ApplicationDocumentKind): void {
    setAsked(kind);
    create.run({ id: application.id, body: { kind, language } }).catch(() => null);
  }

  return (
    <>
      <ButtonRow note={!online && t('needsConnection')}>
        {kinds.map((kind) => (
          <Button
            key={kind}
            variant="secondary"
            icon="add"
            label={t(`generate.${kind}`)}
            busy={create.isPending && asked === kind}
            disabled={!online}
            onPress={() => generate(kind)}
          />
        ))}
      </ButtonRow>
      <ErrorNotice error={create.error} onRetry={() => generate(asked)} />
      <BusyOverlay visible={create.isPending} />
    </>
  );
}
