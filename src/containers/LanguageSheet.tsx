import type { ReactElement } from 'react';
import { useShowToast } from '../components/Toast';
import { LANGUAGES, resolveLocale, type LanguagePreference } from '../domain/locale';
import { PickerSheet, type PickerOption } from '../modals/PickerSheet';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { changeLanguage } from '../store/preferences/preferencesThunks';
import { LANGUAGE_NAMES, translate } from '../translations/translate';
import { useServices } from './ServicesContext';

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { logger, getDeviceLocale } = useServices();
  const showToast = useShowToast();
  const preference = useAppSelector((state) => state.preferences.language);
  const options: PickerOption<LanguagePreference>[] = [
    {
      value: 'system',
      label: translate('settings.language.system'),
      description: LANGUAGE_NAMES[resolveLocale('system', getDeviceLocale()).language],
    },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];

  function selectLanguage(value: LanguagePreference): void {
    dispatch(changeLanguage(value)).catch((error: unknown) => {
      logger.error('changeLanguage failed', error);
      showToast({ message: translate('settings.language.saveFailed') });
    });
  }

  return (
    <PickerSheet
      title={translate('settings.language.title')}
      options={options}
      selectedValue={preference}
      onSelect={selectLanguage}
      onClose={onClose}
    />
  );
}
