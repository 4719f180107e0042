import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { CompetitorChips } from '../../../containers/CompetitorChips';
import { listModeOptions } from '../../../containers/modeOptions';
import { SeatList } from '../../../containers/SeatList';
import { useSeatConflicts } from '../../../containers/useSeatConflicts';
import type { PlayableGame } from '../../../domain/games/templates';
import { MAX_PARTICIPANT_COUNT, MIN_PARTICIPANT_COUNT } from '../../../domain/limits';
import type { Competitor } from '../../../domain/match/create';
import {
  addUnnamedSides,
  isUnnamed,
  listPlayerIds,
  needsPartner,
  seatCompetitor,
  seatPlayer,
} from '../../../domain/match/seating';
import type { MatchMode } from '../../../domain/records/match';
import type { Profile } from '../../../domain/roster/profiles';
import { getNextPairing } from '../../../domain/roster/teamLineup';
import { getGameName } from '../../../formatters/gameText';
import { translate } from '../../../translations/translate';
import { PlayerNameField } from './PlayerNameField';
import type { PlayerNameInput } from './usePlayerName';

function describeSide(side: Competitor): string | undefined {
  if (isUnnamed(side)) return translate('matches.new.unnamedDetail');
  return needsPartner(side) ? translate('matches.new.needsPartner') : undefined;
}

/** Returns a hint if the line-up is complete and outside the game's suggested player count. */
function describePlayerCount(game: PlayableGame, seated: readonly Competitor[]): string | null {
  if (!game.playerCount || seated.length < MIN_PARTICIPANT_COUNT) return null;
  const { minimum, maximum } = game.playerCount;
  // A team can also play as one player.
  const counts = [seated.length, seated.flatMap(listPlayerIds).length];
  if (counts.some((count) => count >= minimum && count <= maximum)) return null;
  const gameName = getGameName(game);
  return minimum === maximum
    ? translate('matches.new.playerCount', { game: gameName, number: minimum })
    : translate('matches.new.playerRange', { game: gameName, minimum, maximum });
}

interface SeatingSectionProps {
  game: PlayableGame;
  mode: MatchMode;
  seated: readonly Competitor[];
  profiles: readonly Profile[];
  allowsUnnamed: boolean;
  nameInput: PlayerNameInput;
  onChangeMode: (mode: MatchMode) => void;
  onChange: (seated: Competitor[]) => void;
}

export function SeatingSection({
  game,
  mode,
  seated,
  profiles,
  allowsUnnamed,
  nameInput,
  onChangeMode,
  onChange,
}: SeatingSectionProps): ReactElement {
  const resolveSeatConflicts = useSeatConflicts();
  const playerIds = seated.flatMap(listPlayerIds);
  const nextPairing = getNextPairing(seated.map(listPlayerIds));
  const isIncomplete = seated.length < MIN_PARTICIPANT_COUNT;
  const isFull = seated.length >= MAX_PARTICIPANT_COUNT && !seated.some(needsPartner);
  const playerCountHint = describePlayerCount(game, seated);
  const addPlayer = (id: string): void => onChange(seatPlayer(seated, id, mode));

  function addCompetitor(id: string): void {
    const { added, remaining } = resolveSeatConflicts(seated, id);
    if (remaining.length < MAX_PARTICIPANT_COUNT) onChange(seatCompetitor(remaining, added));
  }

  return (
    <Section
      title={translate('matches.new.seats')}
      action={
        nextPairing
          ? {
              label: translate('matches.new.swapPartners'),
              onPress: () => onChange(nextPairing.map((memberIds) => ({ memberIds }))),
            }
          : undefined
      }
    >
      {game.teamsAllowed && (
        <SegmentedControl options={listModeOptions()} value={mode} onChange={onChangeMode} />
      )}
      {isIncomplete && (
        <AppText variant="small" color="textSecondary">
          {translate(`matches.new.seatHint.${mode}`)}
        </AppText>
      )}
      {/* Above the list, so that each added name does not push it under the keyboard. */}
      {!isFull && <PlayerNameField input={nameInput} onAdd={addPlayer} />}
      <SeatList
        items={seated}
        profiles={profiles}
        describeItem={describeSide}
        onChange={onChange}
      />
      {!!playerCountHint && <Notice tone="neutral" message={playerCountHint} />}
      {isFull ? (
        <AppText variant="small" color="textSecondary">
          {translate('matches.new.full', { maxCount: MAX_PARTICIPANT_COUNT })}
        </AppText>
      ) : (
        <>
          <CompetitorChips
            mode={mode}
            isCandidate={(id) => !seated.some((side) => side.id === id)}
            canAddAnother={seated.length + 1 < MAX_PARTICIPANT_COUNT}
            onPick={addCompetitor}
          >
            {isIncomplete && allowsUnnamed && (
              <Chip
                isHighlighted
                label={translate('matches.new.unnamedSides')}
                leading={<Icon name="flash-outline" color="accent" />}
                onPress={() => onChange(addUnnamedSides(seated, mode))}
              />
            )}
          </CompetitorChips>
          {mode === 'teams' &&
            (isIncomplete || seated.some(needsPartner) || seated.some(isUnnamed)) && (
              <CompetitorChips
                mode="individual"
                canCreate={false}
                isCandidate={(id) => !playerIds.includes(id)}
                onPick={addPlayer}
              />
            )}
        </>
      )}
    </Section>
  );
}
