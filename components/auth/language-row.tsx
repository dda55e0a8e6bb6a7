import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { LANGUAGE_NAMES, type Language } from '@/constants/languages';
import { useLanguage } from '@/hooks/use-language';
import { AVAILABLE_LANGUAGES } from '@/services/i18n';

/** Shows the interface language and opens a sheet to change it. Place it in a RowGroup. */
export function LanguageRow({ onChange }: { onChange: (language: Language) => void }) {
  const { t } = useTranslation('auth');
  const currentLanguage = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <GroupRow
        icon="language"
        title={t('language')}
        value={LANGUAGE_NAMES[currentLanguage]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('language')} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {AVAILABLE_LANGUAGES.map((language) => (
            <GroupRow
              key={language}
              role="radio"
              aria-checked={language === currentLanguage}
              title={LANGUAGE_NAMES[language]}
              trailing={
                language === currentLanguage && <Icon name="checkmark-circle" color="link" />
              }
              onPress={() => {
                setIsOpen(false);
                onChange(language);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
