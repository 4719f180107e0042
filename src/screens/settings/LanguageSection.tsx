import { useState, type ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useLocale } from '../../components/LocaleContext';
import { Section } from '../../components/Section';
import { LanguageSheet } from '../../containers/LanguageSheet';
import { useAppSelector } from '../../store/hooks';
import { LANGUAGE_NAMES, translate } from '../../translations/translate';

export function LanguageSection(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const usesSystemLanguage = useAppSelector((state) => state.preferences.language === 'system');
  const language = LANGUAGE_NAMES[useLocale().language];
  return (
    <Section title={translate('settings.language.title')}>
      <ListCard>
        <ListRow
          title={language}
          subtitle={usesSystemLanguage ? translate('settings.language.system') : undefined}
          accessibilityLabel={translate('settings.language.current', { language })}
          leading={<IconTile name="translate" />}
          trailing={<Icon name="chevron-right" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
