import { formatDate, formatNameList } from '../../formatters/format';
import { useAppSelector } from '../../store/hooks';
import { selectMatch } from '../../store/records/matchSelectors';
import { selectGamesById } from '../../store/records/recordSelectors';
import type { RecordReference } from '../../store/sync/syncSlice';
import type { RootState } from '../../store/types';
import { translate } from '../../translations/translate';

function getRecordName(state: RootState, { collectionName, id }: RecordReference): string {
  if (collectionName === 'games') return selectGamesById(state).get(id)?.name ?? '';
  if (collectionName !== 'matches')
    return state.records.tables[collectionName][id]?.record.name ?? '';
  const match = selectMatch(state, id);
  if (!match) return '';
  const game = selectGamesById(state).get(match.gameId)?.name ?? translate('matches.unknownGame');
  return translate('sync.matchName', { game, date: formatDate(match.startedAt) });
}

/** Why the latest sync failed, with the names of the records that it could not upload. */
export function useSyncErrorMessage(): string | null {
  return useAppSelector((state) => {
    const { lastError, rejectedRecords } = state.sync;
    if (lastError === null) return null;
    const names = rejectedRecords.map((record) => getRecordName(state, record)).filter(Boolean);
    return names.length > 0
      ? translate('sync.rejectedRecords', { names: formatNameList(names) })
      : translate(`sync.errors.${lastError}`);
  });
}
