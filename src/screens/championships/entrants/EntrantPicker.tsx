import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { createCompetitorOption } from '../../../containers/competitorOption';
import { useSelectableCompetitors } from '../../../containers/useSelectableCompetitors';
import { canEnter } from '../../../domain/championship/entrantEdits';
import type { ChampionshipView } from '../../../domain/championship/progress';
import { getProfile } from '../../../domain/roster/profiles';
import { PickerSheet } from '../../../modals/PickerSheet';
import { translate } from '../../../translations/translate';
import { NameListSheet } from './NameListSheet';

interface EntrantPickerProps {
  view: ChampionshipView;
  title: string;
  maxCount: number;
  /** The entrant to replace, whose players may be in the replacing team. */
  replacedId?: string;
  onPick: (entrantIds: string[]) => void;
  /** Also called before `onPick`. */
  onClose: () => void;
}

/** Picks a competitor that is not entered yet, or takes a list of new names. */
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
  const candidates = useSelectableCompetitors(mode).filter(({ id }) =>
    canEnter(progress, id, replacedId),
  );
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
      options={candidates.map(({ id }) => createCompetitorOption(getProfile(roster, id)))}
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
