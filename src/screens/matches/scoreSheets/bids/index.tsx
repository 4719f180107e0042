import { getCountedRounds, type Match } from '../../../../domain/records/match';
import { hasBidInputs } from '../../../../domain/scoreSheets/bidsHands';
import { roundsView } from '../rounds';
import type { ScoreSheetView } from '../types';
import { BidsDetail } from './BidsDetail';
import { BidsLive } from './BidsLive';

/** True for a match that was imported or recorded without its bids. */
function hasOnlyPoints(match: Match): boolean {
  const rounds = getCountedRounds(match).filter(({ kind }) => kind !== 'start');
  return rounds.length > 0 && !rounds.some(hasBidInputs);
}

export const bidsView: ScoreSheetView = {
  Live: (props) =>
    hasOnlyPoints(props.view.match) ? <roundsView.Live {...props} /> : <BidsLive {...props} />,
  Detail: (props) =>
    hasOnlyPoints(props.view.match) ? <roundsView.Detail {...props} /> : <BidsDetail {...props} />,
};
