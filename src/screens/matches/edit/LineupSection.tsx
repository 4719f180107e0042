import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { Section } from '../../../components/Section';
import { useServices } from '../../../containers/ServicesContext';
import type { Competitor } from '../../../domain/match/create';
import {
  canAddParticipant,
  getCurrentDealer,
  hasFixedSides,
  type LineupEdit,
} from '../../../domain/match/lineupEdits';
import { getParticipantCompetitor, isUnnamed, moveItem } from '../../../domain/match/seating';
import { getInitialTotal } from '../../../domain/match/startingTotals';
import { getPlayedRounds, type Match } from '../../../domain/records/match';
import { getCompetitorProfiles } from '../../../formatters/matchText';
import { getTranslatedProfiles } from '../../../formatters/profileText';
import { useAppSelector } from '../../../store/hooks';
import { selectRoster } from '../../../store/records/recordSelectors';
import { translate } from '../../../translations/translate';
import { CompetitorSheet } from './CompetitorSheet';
import { ParticipantMenu } from './ParticipantMenu';
import { ParticipantRow } from './ParticipantRow';
import { ReorderableList } from './ReorderableList';
import { StartingTotalSheet } from './StartingTotalSheet';

type OpenSheet =
  | { kind: 'menu' | 'replace' | 'start'; key: string }
  | { kind: 'add' }
  | { kind: 'join'; competitor: Competitor };

interface LineupSectionProps {
  match: Match;
  onEdit: (edit: LineupEdit) => void;
}

export function LineupSection({ match, onEdit }: LineupSectionProps): ReactElement {
  const { createId } = useServices();
  const roster = useAppSelector(selectRoster);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  const { participants, mode } = match;
  const keys = participants.map(({ key }) => key);
  const profiles = getTranslatedProfiles(roster, match);
  const dealer = getCurrentDealer(match);
  const selectedKey = sheet && 'key' in sheet ? sheet.key : undefined;
  const selected = participants.find(({ key }) => key === selectedKey);
  const selectedProfile = selected && profiles[selected.seat];

  function moveSeat(fromSeat: number, toSeat: number): void {
    onEdit({ kind: 'reorder', keys: moveItem(keys, fromSeat, toSeat) });
  }

  function addCompetitor(competitor: Competitor, startingTotal: number): void {
    onEdit({ kind: 'add', id: createId(), competitor, startingTotal });
  }

  function pickAddedCompetitor(competitor: Competitor): void {
    const hasStarted = match.status !== 'active' || getPlayedRounds(match).length > 0;
    if (hasStarted) setSheet({ kind: 'join', competitor });
    else addCompetitor(competitor, getInitialTotal(match.ruleSnapshot));
  }

  function renderRow(seat: number): ReactElement | null {
    const participant = participants[seat];
    const profile = profiles[seat];
    if (!participant || !profile) return null;
    return (
      <ParticipantRow
        match={match}
        participant={participant}
        profile={profile}
        dealer={dealer}
        onPress={() => setSheet({ kind: 'menu', key: participant.key })}
      />
    );
  }

  return (
    <>
      <Section
        title={translate(
          match.status === 'active' ? 'matches.new.seats' : 'matches.edit.whoPlayed',
        )}
      >
        <ReorderableList keys={keys} renderRow={renderRow} onMove={moveSeat} />
        {hasFixedSides(match) && (
          <AppText variant="small" color="textSecondary">
            {translate('matches.edit.fixedSides')}
          </AppText>
        )}
        {canAddParticipant(match) && (
          <Row>
            <Chip
              isHighlighted
              label={translate(`matches.edit.add.${mode}`)}
              leading={<Icon name="plus" color="accent" />}
              onPress={() => setSheet({ kind: 'add' })}
            />
          </Row>
        )}
      </Section>
      {sheet?.kind === 'add' && (
        <CompetitorSheet
          title={translate(`matches.edit.add.${mode}`)}
          match={match}
          onPick={pickAddedCompetitor}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'join' && (
        <StartingTotalSheet
          match={match}
          name={getCompetitorProfiles(roster, [sheet.competitor])[0]?.name ?? ''}
          onSelect={(startingTotal) => addCompetitor(sheet.competitor, startingTotal)}
          onClose={closeSheet}
        />
      )}
      {selected && selectedProfile && sheet?.kind === 'menu' && (
        <ParticipantMenu
          match={match}
          participant={selected}
          profile={selectedProfile}
          onEdit={onEdit}
          onMove={(toSeat) => moveSeat(selected.seat, toSeat)}
          onReplace={() => setSheet({ kind: 'replace', key: selected.key })}
          onChangeStartingTotal={() => setSheet({ kind: 'start', key: selected.key })}
          onClose={closeSheet}
        />
      )}
      {selected && selectedProfile && sheet?.kind === 'replace' && (
        <CompetitorSheet
          title={translate(
            isUnnamed(getParticipantCompetitor(selected, mode))
              ? 'matches.edit.nameTitle'
              : 'matches.edit.replaceTitle',
            { name: selectedProfile.name },
          )}
          match={match}
          replacedKey={selected.key}
          onPick={(competitor) => onEdit({ kind: 'replace', key: selected.key, competitor })}
          onClose={closeSheet}
        />
      )}
      {selected && selectedProfile && sheet?.kind === 'start' && (
        <StartingTotalSheet
          match={match}
          name={selectedProfile.name}
          participantKey={selected.key}
          onSelect={(startingTotal) => onEdit({ kind: 'start', key: selected.key, startingTotal })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
