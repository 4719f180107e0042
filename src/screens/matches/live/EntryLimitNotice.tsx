import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { MAX_ENTRY_COUNT } from '../../../domain/limits';
import { formatNumber } from '../../../formatters/format';
import { translate } from '../../../translations/translate';

export function EntryLimitNotice(): ReactElement {
  const limit = formatNumber(MAX_ENTRY_COUNT);
  return <Notice tone="neutral" message={translate('matches.live.entryLimitReached', { limit })} />;
}
