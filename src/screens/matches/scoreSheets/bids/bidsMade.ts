import type { BidFormula } from '../../../../domain/records/scoreSheet';
import { isBidMade, type BidEntry } from '../../../../domain/scoreSheets/bidsFormulas';

/** `entries` holds the bids and tricks of one participant's members in one hand. */
export function areBidsMade(formula: BidFormula, entries: readonly BidEntry[]): boolean {
  return entries.every((entry) => isBidMade(formula, entry, entries));
}
