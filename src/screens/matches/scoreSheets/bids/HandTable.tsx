import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Match, Participant } from '../../../../domain/records/match';
import type { Round } from '../../../../domain/records/round';
import { BAG_LIMIT } from '../../../../domain/scoreSheets/bidsFormulas';
import {
  getHandId,
  listBidEntries,
  type HandHistory,
} from '../../../../domain/scoreSheets/bidsHands';
import { getBidsSettings } from '../../../../domain/scoreSheets/bidsHandSizes';
import { formatSignedNumber } from '../../../../formatters/format';
import { translate } from '../../../../translations/translate';
import type { MatchView } from '../../MatchLoader';
import { RoundTable } from '../../scoring/RoundTable';
import { MAX_TABLE_FONT_SCALE } from '../../scoring/RoundTableRow';
import type { TableCell } from '../../scoring/tableRows';
import { areBidsMade } from './bidsMade';
import { describeEntries, getHandTerm } from './bidText';

/** The gutters and the first column. */
const RESERVED_WIDTH = 96;
const LANDSCAPE_WIDTH_SHARE = 0.42;
const MIN_COLUMN_WIDTHS = { fitted: 54, scrolling: 80, longCaption: 108 };

/** Leaves out the hand in play. A cleared hand keeps an empty row, so that the numbers stay right. */
export function listTableRounds(match: Match, { hands, getHand }: HandHistory): Round[] {
  const lastHand = hands.filter(({ isComplete, scores }) => isComplete || scores.size > 0).at(-1);
  const handRounds = Array.from(
    { length: lastHand ? lastHand.index + 1 : 0 },
    (_, index) => getHand(index).round ?? { id: getHandId(index), createdAt: 0, scores: {} },
  );
  return [...match.rounds.filter(({ kind, deleted }) => kind && !deleted), ...handRounds];
}

interface HandTableProps {
  view: MatchView;
  history: HandHistory;
  minRowCount?: number;
  onPressRound?: (roundId: string, seat: number) => void;
}

export function HandTable({
  view: { match, profiles },
  history,
  ...tableProps
}: HandTableProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const { formula } = getBidsSettings(match.ruleSnapshot);
  const term = getHandTerm(match);
  const tableWidth = width > height ? width * LANDSCAPE_WIDTH_SHARE : width;
  const columnWidth =
    (tableWidth - RESERVED_WIDTH) / profiles.length / Math.min(fontScale, MAX_TABLE_FONT_SCALE);
  const hasShortCaptions = columnWidth < MIN_COLUMN_WIDTHS.longCaption;
  const shortCaptionLayout = columnWidth < MIN_COLUMN_WIDTHS.fitted ? 'scrolling' : 'fitted';
  const handsByRound = new Map(history.hands.map((hand) => [hand.round, hand]));

  function describeCell(round: Round, { key }: Participant): Partial<TableCell> {
    const score = handsByRound.get(round)?.scores.get(key);
    const entries = listBidEntries(round, key);
    if (!score || !entries) return {};
    const points = formatSignedNumber(score.points);
    const madeTone = areBidsMade(formula, entries) ? 'best' : undefined;
    const cell: TableCell = {
      text: points,
      caption: describeEntries(formula, entries, hasShortCaptions),
      tone: score.points < 0 ? 'loss' : madeTone,
    };
    if (score.bagPenalty === 0) return cell;
    return hasShortCaptions
      ? { ...cell, caption: translate('bids.bagCount', { count: BAG_LIMIT }) }
      : { ...cell, text: translate('bids.cell.withPenalty', { points }) };
  }

  return (
    <RoundTable
      {...tableProps}
      match={{ ...match, rounds: listTableRounds(match, history) }}
      profiles={profiles}
      title={translate(`bids.${term}.column`)}
      minColumnWidth={MIN_COLUMN_WIDTHS[hasShortCaptions ? shortCaptionLayout : 'longCaption']}
      describeCell={describeCell}
      getRoundCaption={(number) =>
        term === 'round'
          ? translate('bids.cardCount', { count: history.getHand(number - 1).size })
          : undefined
      }
      describeRound={(values, isEditable) =>
        translate(`bids.${term}.${isEditable ? 'editRow' : 'row'}`, values)
      }
    />
  );
}
