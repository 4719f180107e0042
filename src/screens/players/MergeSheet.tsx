import { useMemo, useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { RadioMark } from '../../components/RadioMark';
import { useShowToast } from '../../components/Toast';
import type { Player } from '../../domain/records/player';
import type { Team } from '../../domain/records/team';
import { findMergeConflict, type MergeConflict } from '../../domain/roster/duplicates';
import { getProfile } from '../../domain/roster/profiles';
import { CompetitorRow } from './CompetitorRow';
import { Sheet } from '../../modals/Sheet';
import { useSingleCall } from '../../modals/useSingleCall';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveMatches, selectHistoryMatches } from '../../store/records/matchSelectors';
import { selectAllChampionships } from '../../store/records/recordSelectors';
import { selectResolvedRoster, selectUsage } from '../../store/roster/rosterSelectors';
import { updateCompetitor } from '../../store/roster/rosterThunks';
import { formatDate } from '../../formatters/format';
import { translate } from '../../translations/translate';
import { describeUsage } from '../../formatters/usageText';
import { useNow } from '../../containers/useNow';

export type MergePair = readonly [Player | Team, Player | Team];

interface MergeSheetProps {
  collection: 'players' | 'teams';
  pair: MergePair;
  onClose: () => void;
}

function describeConflict(conflict: MergeConflict): string {
  const key = `players.merge.conflict.${conflict.kind}` as const;
  switch (conflict.kind) {
    case 'differentMembers':
      return translate(key);
    case 'sharedTeam':
      return translate(key, { name: conflict.team.name });
    case 'sharedMatch':
      return translate(key, { date: formatDate(conflict.match.startedAt) });
    case 'sharedChampionship':
      return translate(key, { name: conflict.championship.name });
  }
}

function useMergeConflict(pair: MergePair): MergeConflict | null {
  const roster = useAppSelector(selectResolvedRoster);
  const activeMatches = useAppSelector(selectActiveMatches);
  const historyMatches = useAppSelector(selectHistoryMatches);
  const championships = useAppSelector(selectAllChampionships);
  return useMemo(() => {
    const matches = [...activeMatches, ...historyMatches];
    return findMergeConflict(pair, { roster, matches, championships });
  }, [pair, roster, activeMatches, historyMatches, championships]);
}

/** Asks which of two records to keep, or explains why they cannot be merged. */
export function MergeSheet({ collection, pair, onClose }: MergeSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const roster = useAppSelector(selectResolvedRoster);
  const usageById = useAppSelector(selectUsage);
  const conflict = useMergeConflict(pair);
  const now = useNow();

  const [first, second] = pair;
  const getPlayedCount = ({ id }: Player | Team): number => usageById?.get(id)?.playedCount ?? 0;
  const [canonical, setCanonical] = useState(
    getPlayedCount(second) > getPlayedCount(first) ? second : first,
  );
  const duplicate = canonical === first ? second : first;

  const mergePair = useSingleCall(() => {
    const setMergedIntoId = (mergedIntoId: string | null): void =>
      dispatch(updateCompetitor(collection, duplicate.id, { mergedIntoId }));
    onClose();
    setMergedIntoId(canonical.id);
    showToast({
      message: translate('players.merge.merged', {
        duplicate: duplicate.name,
        canonical: canonical.name,
      }),
      action: {
        label: translate('common.undo'),
        onPress: () => setMergedIntoId(duplicate.mergedIntoId),
      },
    });
  });

  return (
    <Sheet
      title={translate(`players.${collection}.mergeTitle`)}
      onClose={onClose}
      footer={
        !conflict && (
          <Button
            icon="call-merge"
            label={translate('players.merge.confirm', { name: canonical.name })}
            // A conflict can still be in the part of the history that has not loaded.
            isBusy={usageById === null}
            onPress={mergePair}
          />
        )
      }
    >
      {conflict ? (
        <Notice tone="error" message={describeConflict(conflict)} />
      ) : (
        <AppText color="textSecondary">{translate('players.merge.hint')}</AppText>
      )}
      <ListCard>
        {pair.map((record) => (
          <CompetitorRow
            key={record.id}
            profile={getProfile(roster, record.id)}
            usageText={describeUsage(usageById, record.id, now)}
            {...(!conflict && {
              role: 'radio',
              'aria-checked': record === canonical,
              trailing: <RadioMark isChecked={record === canonical} />,
              onPress: () => setCanonical(record),
            })}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
