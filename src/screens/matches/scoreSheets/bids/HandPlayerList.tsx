import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import type { Match } from '../../../../domain/records/match';
import type { BidFormula } from '../../../../domain/records/scoreSheet';
import { listChangedInputs, type PlayerInputs } from '../../../../domain/scoreSheets/bidsDraft';
import { saveHandInputs } from '../../../../domain/scoreSheets/bidsEdits';
import { getHandId, listBidEntries, type Hand } from '../../../../domain/scoreSheets/bidsHands';
import { getBidsSettings } from '../../../../domain/scoreSheets/bidsHandSizes';
import { formatNumber, joinDetails } from '../../../../formatters/format';
import { translate } from '../../../../translations/translate';
import type { MatchView } from '../../MatchLoader';
import { fitNames } from '../../scoring/fitNames';
import { areBidsMade } from './bidsMade';
import { describeBid, describeHandError, formatBid, getPlayerName } from './bidText';
import { HandPlayerRow, type HandOutcome } from './HandPlayerRow';
import type { HandStep } from './handSelection';
import type { HandEntry } from './useHandEntry';

// Keeps part of the previous row in view.
const SCROLL_MARGIN = 28;
const LANDSCAPE_PANE_WIDTH = 330;
/** The gutters, the avatar, the points and the value. */
const ROW_DECORATION_WIDTH = 200;
const MIN_WIDTH_FOR_TOTALS = 130;
const NAME_FONT_SIZE = 15;

function findOutcome(preview: Match, handIndex: number, key: string): HandOutcome | undefined {
  const { formula } = getBidsSettings(preview.ruleSnapshot);
  const round = preview.rounds.find(({ id }) => id === getHandId(handIndex));
  const score = round?.scores[key];
  const entries = round && listBidEntries(round, key);
  if (!score || !entries) return undefined;
  return {
    points: score.points,
    isMade: areBidsMade(formula, entries),
  };
}

function formatValue(
  formula: BidFormula,
  player: PlayerInputs,
  step: HandStep,
): string | undefined {
  const { bid, isBlind, tricks, bonus } = player;
  if (step === 'bonus') return formatNumber(bonus);
  if (step === 'tricks') return tricks === undefined ? undefined : formatNumber(tricks);
  return bid === undefined ? undefined : formatBid(formula, { bid, isBlind });
}

function describePlayer(formula: BidFormula, player: PlayerInputs, step: HandStep): string | false {
  const { bid, isBlind, tricks, isDealer } = player;
  if (step === 'bids') return isDealer && translate('matches.live.deals');
  if (bid === undefined) return translate('bids.noBid');
  const isBonusLost = step === 'bonus' && tricks !== undefined && tricks !== bid;
  return isBonusLost ? translate('bids.lostBonus') : describeBid(formula, { bid, isBlind });
}

interface HandPlayerListProps {
  view: MatchView;
  hand: Hand;
  entry: HandEntry;
}

/** Each player's input for the current step, with the points that saving would give. */
export function HandPlayerList({ view, hand, entry }: HandPlayerListProps): ReactElement {
  const { match, profiles } = view;
  const { draft, players, selectedPlayer, step, error } = entry;
  const { width, height, fontScale } = useWindowDimensions();
  const textWidth = (width > height ? LANDSCAPE_PANE_WIDTH : width) - ROW_DECORATION_WIDTH;
  const showsTotals = textWidth >= MIN_WIDTH_FOR_TOTALS * fontScale;
  const names = players.map((player) => ({ name: getPlayerName(profiles, player) }));
  const shortNames = fitNames(names, textWidth, NAME_FONT_SIZE * fontScale);
  const { formula } = getBidsSettings(match.ruleSnapshot);
  const preview = saveHandInputs(
    match,
    hand.index,
    listChangedInputs(players, draft),
    match.updatedAt,
  );

  const scrollView = useRef<ScrollView>(null);
  const [rowOffsets, setRowOffsets] = useState<Record<string, number>>({});
  const selectedOffset = selectedPlayer && rowOffsets[selectedPlayer.memberKey];
  const scrollOffset = Math.max(0, (selectedOffset ?? 0) - SCROLL_MARGIN);
  useEffect(() => {
    scrollView.current?.scrollTo({ y: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView ref={scrollView} role="radiogroup">
      {players.map((player, index) => {
        const { memberKey, memberIndex, participant } = player;
        const { key, seat } = participant;
        const name = getPlayerName(profiles, player);
        const profile = profiles[seat];
        const member = profile?.members[memberIndex] ?? profile;
        // A side's points are shown once, beside the last of its players.
        const isLastOfSide =
          players.filter((other) => other.participant === participant).at(-1) === player;
        const outcome = isLastOfSide ? findOutcome(preview, hand.index, key) : undefined;
        const total = preview.participants[seat]?.finalTotal ?? 0;
        const totalText = outcome
          ? `${formatNumber(total - outcome.points)} → ${formatNumber(total)}`
          : step === 'bids' && translate('bids.total', { total: formatNumber(total) });
        return (
          <HandPlayerRow
            key={memberKey}
            step={step}
            name={name}
            shortName={shortNames[index] ?? name}
            // Partners share their panel's color.
            avatar={member && { ...member, color: profile?.color ?? member.color }}
            detail={joinDetails(
              describePlayer(formula, player, step),
              (showsTotals || !outcome) && totalText,
            )}
            value={formatValue(formula, player, step)}
            isSuggested={step === 'tricks' && player.isSuggested}
            outcome={outcome}
            error={error?.player === player ? describeHandError(error, name, hand.size) : undefined}
            isSelected={player === selectedPlayer}
            onPress={() => entry.selectPlayer(memberKey)}
            onLayout={({ nativeEvent: { layout } }) =>
              setRowOffsets((offsets) => ({ ...offsets, [memberKey]: layout.y }))
            }
          />
        );
      })}
    </ScrollView>
  );
}
