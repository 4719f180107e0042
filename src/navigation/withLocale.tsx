import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ComponentType, ReactElement } from 'react';
import { useLocale } from '../components/LocaleContext';

/**
 * A navigator does not render its screens again with their parent, so each one subscribes to the
 * locale itself. Memoized, because a new component would lose the screen's state.
 */
export const withLocale = weakMapMemoize(
  <Props extends object>(Screen: ComponentType<Props>): ComponentType<Props> =>
    function LocalizedScreen(props: Props): ReactElement {
      useLocale();
      return <Screen {...props} />;
    },
);
