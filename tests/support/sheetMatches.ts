import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { finishMatch } from '../../src/domain/match/edits';
import { saveHandInputs } from '../../src/domain/scoreSheets/bidsEdits';
import { saveCategoryInput } from '../../src/domain/scoreSheets/categoriesEdits';

export const PLAYER_NAMES = ['Ana', 'Ben', 'Carla', 'Diego'];

/**
 * Enters one hand, written as "4/5 3/4 | nil/0 2": seats apart by "|", each player's bid and tricks
 * apart by "/". A bid without tricks leaves the hand in play.
 */
export function playHand(match, handIndex, notation, now = match.updatedAt + 1) {
  const inputs = { bids: {}, tricks: {} };
  notation.split('|').forEach((seatText, seat) => {
    (seatText.match(/\S+/g) ?? []).forEach((playerText, memberIndex) => {
      const memberKey = `${match.participants[seat].key}-${memberIndex}`;
      const [bid, tricks] = playerText.replace('nil', '0').split('/').map(Number);
      inputs.bids[memberKey] = { bid };
      if (tricks !== undefined) inputs.tricks[memberKey] = { tricks };
    });
  });
  return saveHandInputs(match, handIndex, inputs, now);
}

export function playHands(match, notations) {
  return notations.reduce((current, notation, index) => playHand(current, index, notation), match);
}

/** `value` `null` empties the cell. */
export function fillCell(match, rowKey, seat, value, now = match.updatedAt + 1) {
  const row = match.ruleSnapshot.scoreSheet.rows.find(({ key }) => key === rowKey);
  const cell = { row, key: match.participants[seat].key };
  return saveCategoryInput(match, cell, value === null ? null : { value }, now);
}

/** `columns[seat]` lists the values in row order, with `null` for an empty cell. */
function fillColumns(match, columns) {
  const { rows } = match.ruleSnapshot.scoreSheet;
  let filledMatch = match;
  columns.forEach((values, seat) =>
    values.forEach((value, rowIndex) => {
      if (value !== null) filledMatch = fillCell(filledMatch, rows[rowIndex].key, seat, value);
    }),
  );
  return filledMatch;
}

export function addPairs(builder) {
  const [ana, ben, carla, diego] = builder.addPlayers(...PLAYER_NAMES);
  return [builder.addTeam([ana, ben]), builder.addTeam([carla, diego])];
}

/** Adds a match with its `hands` or `columns` entered. `game` is a record or a template's key. */
export function addSheetMatch(builder, { game, competitors, hands = [], columns, isFinished }) {
  const gameRecord = typeof game === 'string' ? builder.addGame(game) : game;
  let match = builder.addMatch({ game: gameRecord, competitors, status: 'active' });
  match = columns ? fillColumns(match, columns) : playHands(match, hands);
  if (isFinished) match = finishMatch(match, {}, match.updatedAt + 1);
  builder.records.matches.splice(-1, 1, match);
  return match;
}

/** `players` is a number of individuals, or "pairs". */
export function buildSheetMatch(game, players, options = {}) {
  const builder = new RecordBuilder();
  const competitors =
    players === 'pairs'
      ? addPairs(builder)
      : Array.from({ length: players }, (_, seat) =>
          builder.addPlayer(PLAYER_NAMES[seat] ?? `Player ${seat + 1}`),
        );
  return { builder, match: addSheetMatch(builder, { game, competitors, ...options }) };
}
