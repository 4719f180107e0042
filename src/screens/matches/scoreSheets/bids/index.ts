import { getCountedRounds, type Match } from '../../../../domain/records/match';
import { hasBidInputs } from '../../../../domain/scoreSheets/bidsHands';
import { addRoundsFallback } from '../roundsFallback';
import { BidsDetail } from './BidsDetail';
import { BidsLive } from './BidsLive';

/** True for a match that was imported or recorded without its bids. */
function hasOnlyPoints(match: Match): boolean {
  const rounds = getCountedRounds(match).filter(({ kind }) => kind !== 'start');
  return rounds.length > 0 && !rounds.some(hasBidInputs);
}

export const bidsView = addRoundsFallback({ Live: BidsLive, Detail: BidsDetail }, hasOnlyPoints);
