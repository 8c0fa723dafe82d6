import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/hooks/data';
import { useTranslation } from '@/hooks/useTranslation';
import { termsOf } from '@/shared/applications/changes';
import { Editor } from './editor/Editor';

/**
 * Until the user touches the form it starts afresh with each newer copy of the application, since the first may come
 * from the cache. From then on their input stands, until they leave the screen, for instance to settle a conflict.
 */
export function EditApplicationScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('applications');
  const read = useRead('getApplication', { id });
  const [touchedCopy, setTouchedCopy] = useState<string>();
  useFocusEffect(useCallback(() => () => setTouchedCopy(undefined), []));

  const application = read.data;
  if (application && (touchedCopy || application.allowed_actions.includes('edit'))) {
    // A new draft's first sync takes it from version 0 to 1 and changes nothing else.
    const copy = touchedCopy ?? JSON.stringify([application.version || 1, termsOf(application)]);
    return (
      <Editor
        key={copy}
        application={application}
        read={read}
        onTouch={() => setTouchedCopy(copy)}
        onReload={() => void read.refetch().then(() => setTouchedCopy(undefined))}
      />
    );
  }

  return (
    <Screen title={application?.number || t('title')} back read={read}>
      <Loaded read={read}>
        {() => (
          <EmptyState
            icon="lock-closed-outline"
            title={t('editor.locked')}
            text={t('editor.lockedText')}
            action={<Button label={t('editor.open')} onPress={() => router.dismissTo(`/applications/${id}`)} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
