import { type ReactElement, useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Pills } from '@/components/ui/Pills';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { useTranslation } from '@/hooks/useTranslation';
import { type Language, LANGUAGES, setLanguage } from '@/lib/i18n';

/** Each in its own language, so that anyone can find theirs. */
const NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

export function LanguageCard(): ReactElement {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const [isKept, setIsKept] = useState(true);

  function choose(chosen: Language): void {
    setIsKept(true);
    setLanguage(chosen).catch(() => setIsKept(false));
  }

  return (
    <Card title={t('language')}>
      <Pills
        label={t('language')}
        options={LANGUAGES.map((value) => ({ value, label: NAMES[value] }))}
        value={language}
        onChange={choose}
      />
      <Text variant="caption">{t('languageNote')}</Text>
      {!isKept && (
        <Text tone="danger" role="alert">
          {t('languageNotKept')}
        </Text>
      )}
    </Card>
  );
}
