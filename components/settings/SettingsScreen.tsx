import type { ReactElement } from 'react';
import { CacheStatus } from '@/components/sync/CacheStatus';
import { SignOutButton } from '@/components/sync/SignOutButton';
import { Screen } from '@/components/ui/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import { LanguageCard } from './LanguageCard';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen back title={t('settings')}>
      <ProfileCard />
      <LanguageCard />
      <CacheStatus />
      <SignOutButton />
    </Screen>
  );
}
