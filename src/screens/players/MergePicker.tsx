import type { ReactElement } from 'react';
import { AvatarStack } from '../../components/Avatar';
import type { Player } from '../../domain/records/player';
import type { Team } from '../../domain/records/team';
import { getProfile } from '../../domain/roster/profiles';
import { PickerSheet } from '../../modals/PickerSheet';
import { useAppSelector } from '../../store/hooks';
import { selectRoster } from '../../store/records/recordSelectors';
import { selectUsage } from '../../store/roster/rosterSelectors';
import { translate } from '../../translations/translate';
import { describeUsage } from '../../formatters/usageText';
import { useNow } from '../../containers/useNow';
import type { MergePair } from './MergeSheet';

interface MergePickerProps {
  record: Player | Team;
  candidates: readonly (Player | Team)[];
  onSelect: (pair: MergePair) => void;
  onClose: () => void;
}

/** Picks the record to merge `record` with. */
export function MergePicker({
  record,
  candidates,
  onSelect,
  onClose,
}: MergePickerProps): ReactElement {
  const roster = useAppSelector(selectRoster);
  const usageById = useAppSelector(selectUsage);
  const now = useNow();
  return (
    <PickerSheet
      title={translate('players.merge.pickTitle', { name: record.name })}
      options={candidates.map(({ id, name }) => ({
        value: id,
        label: name,
        description: describeUsage(usageById, id, now),
        leading: <AvatarStack members={getProfile(roster, id).members} maxCount={3} />,
      }))}
      onSelect={(selectedId) => {
        const candidate = candidates.find(({ id }) => id === selectedId);
        if (candidate) onSelect([record, candidate]);
      }}
      onClose={onClose}
    />
  );
}
