import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Card, ColorDot, Divider, Fill, Row } from '../../../components/layout';
import { Touchable } from '../../../components/Touchable';
import type { BracketNode } from '../../../domain/championship/bracket';
import { isPlayable, type Fixture } from '../../../domain/championship/fixtures';
import type { ChampionshipView } from '../../../domain/championship/progress';
import { getProfile } from '../../../domain/roster/profiles';
import {
  describeFixture,
  describeStage,
  describeTable,
  getEntrantName,
  getFixtureNote,
} from '../../../formatters/championshipText';
import { formatNumber, joinDetails } from '../../../formatters/format';
import { translate } from '../../../translations/translate';

/** The tree has fixed geometry, which scales with the font up to this factor. */
export const MAX_BRACKET_FONT_SCALE = 1.5;

const TEXT_PROPS = { size: 13, maxFontSizeMultiplier: MAX_BRACKET_FONT_SCALE };

const Frame = styled(Card)<{ $isPlayable: boolean }>`
  flex: 1;
  border-radius: ${({ theme }) => theme.radii.tile}px;
  border-color: ${({ theme, $isPlayable }) => theme.colors[$isPlayable ? 'accent' : 'border']};
`;

const FixtureButton = styled(Touchable)`
  flex: 1;
`;

const SideRow = styled(Row)<{ $isWinner?: boolean }>`
  flex: 1;
  padding: 0 8px 0 4px;
  background-color: ${({ theme, $isWinner }) => theme.colors[$isWinner ? 'accentTint' : 'surface']};
`;

const Seed = styled(AppText)`
  min-width: 16px;
`;

// Centered on the top border, so that the card keeps its fixed height.
const NoteBadge = styled.View`
  position: absolute;
  top: -8px;
  right: 10px;
  padding: 0 6px;
  border-radius: 8px;
  background-color: ${({ theme }) => theme.colors.accentTint};
`;

interface EntrantRowProps {
  view: ChampionshipView;
  entrantId: string | null;
  /** The competitor that played the match, if `entrantId` has replaced it since. */
  playedId?: string;
  total?: number | null;
  outcome?: 'won' | 'lost';
}

function EntrantRow({
  view,
  entrantId,
  playedId,
  total = null,
  outcome,
}: EntrantRowProps): ReactElement {
  const displayedId = playedId ?? entrantId;
  const { roster, progress } = view;
  const seedIds = progress.bracket?.seedIds ?? [];
  const isSeeded = entrantId !== null && seedIds.includes(entrantId);
  const isMuted = entrantId === null || outcome === 'lost';
  const textProps = {
    ...TEXT_PROPS,
    color: isMuted ? 'textMuted' : 'textPrimary',
    weight: isMuted ? 'regular' : 'semibold',
  } as const;
  return (
    <SideRow $gap={5} $isWinner={outcome === 'won'}>
      <Seed {...TEXT_PROPS} size={12} color="textMuted" align="right" isNumeric>
        {isSeeded && formatNumber(seedIds.indexOf(entrantId) + 1)}
      </Seed>
      {displayedId !== null && <ColorDot $color={getProfile(roster, displayedId).color} />}
      <Fill>
        <AppText {...textProps} numberOfLines={2}>
          {getEntrantName(roster, displayedId)}
        </AppText>
      </Fill>
      {total !== null && (
        <AppText {...textProps} isNumeric>
          {formatNumber(total)}
        </AppText>
      )}
      {total === null && outcome === 'won' && <Icon name="crown" size={16} color="accent" />}
    </SideRow>
  );
}

interface BracketCardProps {
  view: ChampionshipView;
  node: BracketNode;
  onPress: (fixture: Fixture) => void;
}

/** Fills its parent. */
export function BracketCard({ view, node, onPress }: BracketCardProps): ReactElement {
  if (node.kind === 'bye') {
    const byeLabel = translate('championships.bye');
    const name = getEntrantName(view.roster, node.entrantId);
    return (
      <Frame $isPlayable={false} accessible aria-label={`${name}, ${byeLabel}`}>
        <EntrantRow view={view} entrantId={node.entrantId} />
        <Divider />
        <SideRow $gap={5}>
          <Seed />
          <AppText {...TEXT_PROPS} color="textMuted">
            {byeLabel}
          </AppText>
        </SideRow>
      </Frame>
    );
  }

  const { fixture } = node;
  const note = joinDetails(isPlayable(fixture) && describeTable(fixture), getFixtureNote(fixture));
  const renderSide = (index: 0 | 1): ReactElement => {
    const entrantId = fixture.entrantIds[index];
    const outcome = fixture.winnerIds.some((id) => id === entrantId) ? 'won' : 'lost';
    return (
      <EntrantRow
        view={view}
        entrantId={entrantId}
        playedId={fixture.lineups[index][0]}
        total={fixture.totals[index]}
        outcome={fixture.winnerIds.length === 1 ? outcome : undefined}
      />
    );
  };
  return (
    <FixtureButton
      aria-label={`${describeStage(fixture.stage)}: ${describeFixture(view.roster, fixture)}`}
      aria-disabled={fixture.status === 'waiting'}
      onPress={() => onPress(fixture)}
    >
      <Frame $isPlayable={isPlayable(fixture)}>
        {renderSide(0)}
        <Divider />
        {renderSide(1)}
      </Frame>
      {!!note && (
        <NoteBadge>
          <AppText variant="caption" weight="semibold" color="accent" maxFontSizeMultiplier={1.2}>
            {note}
          </AppText>
        </NoteBadge>
      )}
    </FixtureButton>
  );
}
