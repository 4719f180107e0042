import { getCountedRounds, type Match, type Participant } from '../../../domain/records/match';
import type { Round, Score } from '../../../domain/records/round';
import { getLeaderSeats } from '../../../domain/scoring';
import { formatNumber } from '../../../formatters/format';
import { translate } from '../../../translations/translate';

export interface TableCell {
  text: string;
  /** A second line, such as "bid 6, took 8". */
  caption?: string;
  /** `next` outlines the empty cell that is entered next. */
  tone?: 'best' | 'muted' | 'loss' | 'next';
}

/** Plain data, so that a row renders again only when it differs. */
export interface TableRow {
  roundId: string;
  heading: string;
  /** A second line under `heading`. */
  caption?: string;
  cells: TableCell[];
  accessibilityLabel: string;
}

export interface NumberedRound {
  round: Round;
  /** From 1 among the played rounds; `null` for a round with a `kind`. */
  number: number | null;
}

/** How a score sheet words its played rounds. Rounds with a `kind` read alike on every sheet. */
export interface TableWording {
  /** Changes a cell from its default, which is the points, in bold if they are the best. */
  describeCell?: (round: Round, participant: Participant) => Partial<TableCell>;
  getRoundCaption?: (number: number) => string | undefined;
  /** For screen readers; `points` lists every participant's cell. */
  describeRound?: (values: { number: number; points: string }, isEditable: boolean) => string;
}

/** Newest first, with a starting score last and a closing adjustment first. */
export function listNumberedRounds(match: Pick<Match, 'rounds'>): NumberedRound[] {
  let playedCount = 0;
  const getOrder = ({ round: { kind } }: NumberedRound): number =>
    Number(kind === 'start') - Number(kind === 'closing');
  return getCountedRounds(match)
    .map((round) => ({ round, number: round.kind ? null : ++playedCount }))
    .reverse()
    .sort((first, second) => getOrder(first) - getOrder(second));
}

function getTone(score: Score | undefined, isBest: boolean): TableCell['tone'] {
  if (isBest) return 'best';
  return score?.points ? undefined : 'muted';
}

function describeRoundByDefault(
  values: { number: number; points: string },
  isEditable: boolean,
): string {
  return translate(isEditable ? 'matches.live.editRound' : 'matches.live.roundRow', values);
}

export function createTableRow(
  { participants, ruleSnapshot }: Match,
  names: readonly string[],
  { round, number }: NumberedRound,
  { describeCell, getRoundCaption, describeRound = describeRoundByDefault }: TableWording,
  isEditable: boolean,
): TableRow {
  const pointsBySeat = participants.map(({ key }) => round.scores[key]?.points ?? null);
  const bestSeats = round.kind ? [] : getLeaderSeats(ruleSnapshot, pointsBySeat);
  const cells = participants.map((participant, seat) => ({
    text: formatNumber(pointsBySeat[seat] ?? null),
    tone: getTone(
      round.scores[participant.key],
      bestSeats.includes(seat) && bestSeats.length < participants.length,
    ),
    ...(!round.kind && describeCell?.(round, participant)),
  }));
  const points = cells
    .map(({ text, caption }, seat) => [names[seat], text, caption].filter(Boolean).join(' '))
    .join(', ');

  if (number !== null) {
    return {
      roundId: round.id,
      heading: formatNumber(number),
      caption: getRoundCaption?.(number),
      cells,
      accessibilityLabel: describeRound({ number, points }, isEditable),
    };
  }
  const kind = round.kind ?? 'total';
  return {
    roundId: round.id,
    heading: translate(`matches.live.kindHeadings.${kind}`),
    cells,
    accessibilityLabel: translate(isEditable ? 'matches.live.editRow' : 'matches.live.row', {
      title: translate(`matches.live.kindTitles.${kind}`),
      points,
    }),
  };
}
