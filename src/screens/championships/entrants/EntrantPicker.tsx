import { useState, type ReactElement } from 'react';
import { AvatarStack } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { canEnter } from '../../../domain/championship/entrantEdits';
import type { ChampionshipView } from '../../../domain/championship/progress';
import { getProfile } from '../../../domain/roster/profiles';
import { PickerSheet } from '../../../modals/PickerSheet';
import { useAppSelector } from '../../../store/hooks';
import {
  selectSelectablePlayers,
  selectSelectableTeams,
} from '../../../store/records/recordSelectors';
import { translate } from '../../../translations/translate';
import { NameListSheet } from './NameListSheet';

interface EntrantPickerProps {
  view: ChampionshipView;
  title: string;
  maxCount: number;
  /** The entrant that leaves, whose players may be in the team that comes. */
  replacedId?: string;
  onPick: (entrantIds: string[]) => void;
  /** Also called before `onPick`. */
  onClose: () => void;
}

/** Picks someone who can still enter, or takes new names. */
export function EntrantPicker({
  view: { championship, progress, roster },
  title,
  maxCount,
  replacedId,
  onPick,
  onClose,
}: EntrantPickerProps): ReactElement {
  const { mode } = championship;
  const { activeIds, holderIdById } = progress.entrants;
  const records = useAppSelector((state) =>
    mode === 'teams' ? selectSelectableTeams(state) : selectSelectablePlayers(state),
  );
  const candidates = records.filter(({ id }) => canEnter(progress, id, replacedId));
  const [isTyping, setIsTyping] = useState(candidates.length === 0);

  if (isTyping) {
    return (
      <NameListSheet
        mode={mode}
        enteredIds={[...holderIdById.keys()]}
        playingIds={activeIds.filter((id) => id !== replacedId)}
        maxCount={maxCount}
        onAdd={onPick}
        onClose={onClose}
      />
    );
  }
  return (
    <PickerSheet
      title={title}
      options={candidates.map(({ id, name }) => ({
        value: id,
        label: name,
        leading: <AvatarStack members={getProfile(roster, id).members} maxCount={3} />,
      }))}
      footer={
        <Button
          variant="secondary"
          icon="playlist-edit"
          label={translate('championships.names.open')}
          onPress={() => setIsTyping(true)}
        />
      }
      onSelect={(id) => onPick([id])}
      onClose={onClose}
    />
  );
}
