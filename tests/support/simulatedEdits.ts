// One edit of every part. Each takes the record, a number from 0 to 59, and an `EditContext`.
import { createMatch } from '../../src/domain/match/create';
import {
  changeMatchStart,
  editMatch,
  finishMatch,
  reopenMatch,
} from '../../src/domain/match/edits';
import { addParticipant, editParticipant } from '../../src/domain/match/participantEdits';
import { addRound, editRound, upsertRound } from '../../src/domain/match/roundEdits';
import { getCountedRounds } from '../../src/domain/records/match';
import { editRecord } from '../../src/domain/records/parts';

const TEN_DAYS_MS = 240 * 3_600_000;

export const pickItem = (items, value) => items[value % items.length];
const pickKey = ({ participants }, value) => pickItem(participants, value).key;

function editAnyRound(match, value, changes, now) {
  const round = pickItem(getCountedRounds(match), value);
  return round ? editRound(match, round.id, changes, now) : match;
}

const createMatchEdit =
  (getChanges) =>
  (match, value, { now }) =>
    editMatch(match, getChanges(value, match), now);
const createParticipantEdit =
  (getChanges) =>
  (match, value, { now }) =>
    editParticipant(match, pickKey(match, value), getChanges(value), now);
const createRecordEdit =
  (getChanges) =>
  (record, value, { now }) =>
    editRecord(record, getChanges(value, record), now);

const matchEdits = {
  addRound: (match, value, context) =>
    addRound(
      match,
      match.participants.map(() => value),
      context,
    ),
  correctScore: (match, value, { now }) =>
    editAnyRound(
      match,
      value,
      { scores: { [pickKey(match, value >> 2)]: { points: value } } },
      now,
    ),
  enterBid: (match, value, { now }) => {
    const bids = { [`${pickKey(match, value)}-0`]: { bid: value } };
    return upsertRound(match, { id: `hand-${value % 3}` }, { bids, deleted: false }, now);
  },
  deleteRound: (match, value, { now }) => editAnyRound(match, value, { deleted: true }, now),
  finishMatch: (match, value, { now }) =>
    finishMatch(match, value % 2 ? {} : { winnerSeats: [0] }, now),
  reopenMatch: (match, _value, { now }) => reopenMatch(match, now),
  changeMonth: (match, value, { now }) => changeMatchStart(match, now - value * TEN_DAYS_MS, now),
  editNotes: createMatchEdit((value) => ({ notes: `Note ${value}` })),
  deleteMatch: createMatchEdit(() => ({ deleted: true })),
  dismissNotice: createMatchEdit(() => ({ notice: undefined })),
  changeTarget: createMatchEdit((value, { ruleSnapshot }) => ({
    ruleSnapshot: { ...ruleSnapshot, targetScore: 1 + value },
  })),
  linkFixture: createMatchEdit((value) => ({
    championshipId: 'league',
    fixtureId: `fixture-${value}`,
  })),
  reverseSeats: createMatchEdit((_value, { participants }) => ({
    seatOrder: participants.map(({ key }) => key).reverse(),
  })),
  setDealer: createMatchEdit((value, match) => ({
    firstDealer: { key: pickKey(match, value), memberIndex: 0 },
  })),
  addParticipant: (match, value, context) =>
    addParticipant(match, { id: `player-${value}` }, context),
  removeParticipant: createParticipantEdit(() => ({ isRemoved: true })),
  leaveMatch: createParticipantEdit((value) => ({ leftAt: value })),
  replaceParticipant: createParticipantEdit((value) => ({ playerId: `player-${value}` })),
  startRematch: ({ gameId, ruleSnapshot, participants }, _value, context) => {
    const competitors = participants.map(({ playerId }) => ({ id: playerId }));
    return createMatch({ gameId, rules: ruleSnapshot, competitors }, context);
  },
};

const namedRecordEdits = {
  rename: createRecordEdit((value) => ({ name: `Name ${value}` })),
  delete: createRecordEdit(() => ({ deleted: true })),
};
const archivableRecordEdits = {
  ...namedRecordEdits,
  archive: createRecordEdit((_value, { archived }) => ({ archived: !archived })),
  merge: createRecordEdit((value) => ({ mergedIntoId: `record-${value}` })),
};

/** By collection, then by name. */
export const EDITS = {
  matches: matchEdits,
  players: {
    ...archivableRecordEdits,
    setIcon: createRecordEdit((value) => ({ icon: `icon-${value}` })),
  },
  teams: {
    ...archivableRecordEdits,
    setMembers: createRecordEdit((value) => ({ memberIds: ['ana', `player-${value}`] })),
  },
  games: {
    ...archivableRecordEdits,
    setRules: createRecordEdit((value) => ({ targetScore: 1 + value })),
    setCover: createRecordEdit((value) => ({
      cover: { artwork: 'dice', gradient: `gradient-${value}` },
    })),
  },
  championships: {
    ...namedRecordEdits,
    setScoring: createRecordEdit((value, { scoring }) => ({
      scoring: { ...scoring, pointsForWin: value },
    })),
    endSeries: createRecordEdit((_value, { decisions }) => ({
      decisions: { ...decisions, isSeriesEnded: !decisions.isSeriesEnded },
    })),
    withdrawEntrant: createRecordEdit((value, { entrantIds, entrantChanges }) => ({
      entrantChanges: { ...entrantChanges, [pickItem(entrantIds, value)]: { withdrawnAt: value } },
    })),
    drawRound: createRecordEdit((value, { entrantIds, pairings }) => ({
      pairings: { ...pairings, [value % 3]: { tables: [], byeIds: [pickItem(entrantIds, value)] } },
    })),
  },
};
