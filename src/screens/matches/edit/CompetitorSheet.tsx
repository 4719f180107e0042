import { useState, type ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { FieldError } from '../../../components/TextField';
import { CompetitorChips } from '../../../containers/CompetitorChips';
import { listAllEntrantIds } from '../../../domain/championship/entrants';
import type { Competitor } from '../../../domain/match/create';
import {
  getCompetitor,
  getParticipantCompetitor,
  hasPlayerOverlap,
  listPlayerIds,
} from '../../../domain/match/seating';
import type { Match } from '../../../domain/records/match';
import { resolveId } from '../../../domain/roster/roster';
import { FormSheet } from '../../../modals/FormSheet';
import { selectMatchChampionship } from '../../../store/championships/championshipSelectors';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { selectRoster } from '../../../store/records/recordSelectors';
import { translate } from '../../../translations/translate';
import { PlayerNameField } from '../new/PlayerNameField';
import { usePlayerName } from '../new/usePlayerName';

interface CompetitorSheetProps {
  title: string;
  match: Match;
  /** The participant to replace, whose players can be picked again. */
  replacedKey?: string;
  onPick: (competitor: Competitor) => void;
  /** Also called before `onPick`. */
  onClose: () => void;
}

/** Picks a player or team that is not in the match. A championship's match takes only its entrants. */
export function CompetitorSheet({
  title,
  match,
  replacedKey,
  onPick,
  onClose,
}: CompetitorSheetProps): ReactElement {
  const store = useAppStore();
  const roster = useAppSelector(selectRoster);
  const championship = useAppSelector((state) => selectMatchChampionship(state, match));
  const [hasConflict, setHasConflict] = useState(false);
  const otherSides = match.participants
    .filter(({ key }) => key !== replacedKey)
    .map((participant) => getParticipantCompetitor(participant, match.mode));
  const nameInput = usePlayerName(
    otherSides.flatMap(listPlayerIds).map((id) => resolveId(roster, id)),
  );
  const entrantIds =
    championship && listAllEntrantIds(championship).map((id) => resolveId(roster, id));
  const isAvailable = (competitor: Competitor): boolean =>
    !otherSides.some((other) => hasPlayerOverlap(roster, other, competitor));

  function isCandidate(id: string): boolean {
    const isReplaced = match.participants.some(
      ({ key, playerId }) => key === replacedKey && playerId === id,
    );
    return (
      !isReplaced && (entrantIds?.includes(id) ?? true) && isAvailable(getCompetitor(roster, id))
    );
  }

  function pickCompetitor(id: string): void {
    // Read again, because `id` may have been created after this render.
    const competitor = getCompetitor(selectRoster(store.getState()), id);
    if (!isAvailable(competitor)) {
      setHasConflict(true);
      return;
    }
    onClose();
    onPick(competitor);
  }

  const hasCandidate = entrantIds?.some(isCandidate) ?? true;
  return (
    <FormSheet title={title} isDirty={nameInput.text.trim() !== ''} onClose={onClose}>
      {match.mode === 'individual' && !entrantIds && (
        <PlayerNameField input={nameInput} onAdd={pickCompetitor} />
      )}
      <FieldError message={hasConflict ? translate('matches.edit.playerOnTwoSides') : undefined} />
      {!hasCandidate && <Notice tone="neutral" message={translate('matches.edit.noEntrants')} />}
      <CompetitorChips
        mode={match.mode}
        canCreate={!entrantIds}
        isCandidate={isCandidate}
        onPick={pickCompetitor}
      />
    </FormSheet>
  );
}
