import type { ReactElement } from 'react';
import { Section } from '../../components/Section';
import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import { useShowToast } from '../../components/Toast';
import { useServices } from '../../containers/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeTheme } from '../../store/preferences/preferencesThunks';
import { translate } from '../../translations/translate';

function listThemeOptions(): SegmentOption<'system' | 'light' | 'dark'>[] {
  return (['system', 'light', 'dark'] as const).map((value) => ({
    value,
    label: translate(`settings.theme.${value}`),
  }));
}

export function ThemeSection(): ReactElement {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const showToast = useShowToast();
  const theme = useAppSelector((state) => state.preferences.theme ?? 'system');

  function selectTheme(value: typeof theme): void {
    dispatch(changeTheme(value)).catch((error: unknown) => {
      logger.error('changeTheme failed', error);
      showToast({ message: translate('settings.theme.saveFailed') });
    });
  }

  return (
    <Section title={translate('settings.sections.theme')}>
      <SegmentedControl options={listThemeOptions()} value={theme} onChange={selectTheme} />
    </Section>
  );
}
