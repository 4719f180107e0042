import { formatDate, formatNameList } from '../../formatters/format';
import { useAppSelector } from '../../store/hooks';
import { selectMatch } from '../../store/records/matchSelectors';
import { selectGamesById } from '../../store/records/recordSelectors';
import type { SyncState } from '../../store/sync/syncSlice';
import type { RootState } from '../../store/types';
import { translate } from '../../translations/translate';

type RecordReference = SyncState['rejectedRecords'][number];

function getRecordName(
  state: RootState,
  { collectionName, id }: RecordReference,
): string | undefined {
  if (collectionName === 'games') return selectGamesById(state).get(id)?.name;
  if (collectionName !== 'matches') return state.records.tables[collectionName][id]?.record.name;
  const match = selectMatch(state, id);
  if (!match) return undefined;
  const game = selectGamesById(state).get(match.gameId)?.name ?? translate('matches.unknownGame');
  return translate('sync.matchName', { game, date: formatDate(match.startedAt) });
}

/** Lists the records that the latest sync could not upload. `null` if there are none. */
export function useRejectedRecordNames(): string | null {
  return useAppSelector((state) => {
    const names = state.sync.rejectedRecords.map((record) => {
      const name = getRecordName(state, record) ?? '';
      return name === '' ? translate('sync.unnamedRecord') : name;
    });
    return names.length > 0 ? formatNameList(names) : null;
  });
}
