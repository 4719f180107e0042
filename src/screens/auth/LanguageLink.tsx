import { useState, type ReactElement } from 'react';
import { useLocale } from '../../components/LocaleContext';
import { LanguageSheet } from '../../containers/LanguageSheet';
import { LANGUAGE_NAMES, translate } from '../../translations/translate';
import { FooterLink } from './FooterLink';

export function LanguageLink(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const language = LANGUAGE_NAMES[useLocale().language];
  return (
    <>
      <FooterLink
        icon="translate"
        label={language}
        accessibilityLabel={translate('settings.language.current', { language })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
