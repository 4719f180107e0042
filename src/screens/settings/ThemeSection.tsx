import type { ReactElement } from 'react';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useShowToast } from '../../components/Toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeTheme } from '../../store/preferences/preferencesThunks';
import { translate } from '../../translations/translate';

const THEME_OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: translate(`settings.theme.${value}`),
}));

export function ThemeSection(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const theme = useAppSelector((state) => state.preferences.theme ?? 'system');

  function selectTheme(value: typeof theme): void {
    dispatch(changeTheme(value)).catch(() =>
      showToast({ message: translate('settings.theme.saveFailed') }),
    );
  }

  return (
    <Section title={translate('settings.sections.theme')}>
      <SegmentedControl options={THEME_OPTIONS} value={theme} onChange={selectTheme} />
    </Section>
  );
}
