import type { ReactElement } from 'react';
import { AppText } from '../../../../components/AppText';
import { Keypad } from '../../../../components/Keypad';
import type { BidFormula } from '../../../../domain/records/scoreSheet';
import { forbidsExactBidSum } from '../../../../domain/scoreSheets/bidsFormulas';
import { sumBy } from '../../../../domain/sumBy';
import { formatNumber } from '../../../../formatters/format';
import { translate } from '../../../../translations/translate';
import { useKeyHeight, ValueKeys, type ValueKey } from '../ValueKeys';
import { formatBid, type Bid } from './bidText';
import type { HandEntry } from './useHandEntry';

interface HandKeysProps {
  entry: HandEntry;
  formula: BidFormula;
  handSize: number;
}

interface KeySet {
  status: string;
  keys: ValueKey[];
}

function listCounts(handSize: number): number[] {
  return Array.from({ length: handSize + 1 }, (_, count) => count);
}

function getBidKeys({ entry, formula, handSize }: HandKeysProps): KeySet {
  const { players, selectedPlayer } = entry;
  const otherPlayers = players.filter((player) => player !== selectedPlayer);
  const isRestricted =
    forbidsExactBidSum(formula) &&
    selectedPlayer === players.at(-1) &&
    otherPlayers.every(({ bid }) => bid !== undefined);
  const forbiddenBid = isRestricted ? handSize - sumBy(otherPlayers, ({ bid = 0 }) => bid) : null;
  const bids: Bid[] = listCounts(handSize).map((bid) => ({ bid }));
  if (formula.kind === 'contract') bids.push({ bid: 0, isBlind: true });
  const sum = sumBy(players, ({ bid = 0 }) => bid);

  return {
    status:
      forbiddenBid !== null && forbiddenBid >= 0
        ? translate('bids.status.avoidBid', { bid: forbiddenBid })
        : translate('bids.status.bidSoFar', { sum, count: handSize }),
    keys: bids.map((bid) => ({
      label: formatBid(formula, bid),
      isWord: bid.isBlind,
      isSelected: selectedPlayer?.bid === bid.bid && selectedPlayer.isBlind === !!bid.isBlind,
      isDimmed: bid.bid === forbiddenBid,
      onPress: () => entry.enterBid(bid),
    })),
  };
}

function describeRemainingTricks(remainingCount: number, handSize: number): string {
  if (remainingCount === 0) return translate('bids.status.allTaken');
  if (remainingCount < 0) return translate('bids.status.tooMany', { count: -remainingCount });
  return translate('bids.status.tricksLeft', { remaining: remainingCount, count: handSize });
}

function getTrickKeys({ entry, handSize }: HandKeysProps): KeySet {
  const { players, selectedPlayer } = entry;
  const otherPlayers = players.filter((player) => player !== selectedPlayer && !player.isSuggested);
  const availableCount = handSize - sumBy(otherPlayers, ({ tricks = 0 }) => tricks);
  return {
    status: describeRemainingTricks(
      handSize - sumBy(players, ({ tricks = 0 }) => tricks),
      handSize,
    ),
    keys: listCounts(handSize).map((tricks) => ({
      label: formatNumber(tricks),
      // Until tricks are entered, the key that equals the bid is selected.
      isSelected: tricks === (selectedPlayer?.tricks ?? selectedPlayer?.bid),
      isDimmed: tricks > availableCount,
      onPress: () => entry.enterTricks(tricks),
    })),
  };
}

export function HandKeys(props: HandKeysProps): ReactElement {
  const { step, pressBonusKey } = props.entry;
  const keyHeight = useKeyHeight();
  if (step === 'bonus')
    return (
      <Keypad
        keyHeight={keyHeight}
        actionLabel={translate('matches.entry.next')}
        actionAccessibilityLabel={translate('matches.entry.nextLabel')}
        onPressKey={pressBonusKey}
      />
    );
  const { status, keys } = step === 'bids' ? getBidKeys(props) : getTrickKeys(props);
  return (
    <>
      <AppText
        variant="small"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={1.3}
        isNumeric
      >
        {status}
      </AppText>
      <ValueKeys keys={keys} />
    </>
  );
}
