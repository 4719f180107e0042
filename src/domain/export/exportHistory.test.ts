import fc from 'fast-check';
import Papa from 'papaparse';
import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { parseImportFile } from '../import';
import { createMatchRecord } from '../import/importedRecord';
import { planImport } from '../import/importPlan';
import { editMatch, finishMatch } from '../match/edits';
import { addParticipant, editParticipant } from '../match/participantEdits';
import { compareNewestFirst } from '../match/results';
import { addRound, upsertRound } from '../match/roundEdits';
import { cleanName, getNameKey } from '../names';
import { createRoster } from '../roster/roster';
import { NO_FILTER } from '../statistics/countedMatches';
import { computeRatings } from '../statistics/ratings';
import { computeStatistics } from '../statistics/statistics';
import { runTask } from '../task';
import { exportHistory } from './exportHistory';

function exportText(records, options) {
  return runTask(exportHistory(records, options))[0];
}

function parseRows(text) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

function importIntoEmptyAccount(text) {
  const { records, context } = new RecordBuilder();
  const plan = runTask(planImport(parseImportFile(text), records, { context }));
  const matches = plan.matches.map((match) => createMatchRecord(match, context.ownerId));
  return { ...records, ...plan.newRecords, matches };
}

/** An export holds the content of a match, and not when its parts were edited. */
function omitTimestamps(value) {
  const timestampFields = ['updatedAt', 'baseUpdatedAt', 'editedAt'];
  return JSON.parse(
    JSON.stringify(value, (key, field) => (timestampFields.includes(key) ? undefined : field)),
  );
}

function buildHistory({ names = ['Mia', 'Noé'], matchCount = 1, ...options } = {}) {
  const builder = new RecordBuilder();
  const competitors = builder.addPlayers(...names);
  const game = builder.addGame('spades');
  const rounds = [
    [-30, 10],
    [-5, 20],
  ];
  for (let index = 0; index < matchCount; index++)
    builder.addMatch({ game, competitors, rounds, ...options });
  return builder.records;
}

test('starts with a byte order mark, so that a spreadsheet shows accents', () => {
  expect(exportText(buildHistory())).toMatch(/^\uFEFFDate,Game,Player,/);
});

test('writes a negative score as a number', () => {
  expect(exportText(buildHistory())).toContain(',Mia,,-35,no,');
});

test.each(['=1+1', '+Mia', '-Mia', '@Mia', '=A1\n=B1'])('escapes the text %j', (text) => {
  const [row] = parseRows(exportText(buildHistory({ names: [text, 'Noé'], notes: text })));
  expect(row).toMatchObject({ Player: `'${text}`, Notes: `'${text}` });
});

test('leaves out deleted matches', () => {
  const records = buildHistory();
  records.matches[0].deleted = true;
  expect(runTask(exportHistory(records))).toEqual([]);
});

const TWO_MATCH_BYTES = Buffer.byteLength(exportText(buildHistory({ matchCount: 2 })));

test.each([{ maxMatchCount: 2 }, { maxBytes: TWO_MATCH_BYTES + 100 }])(
  'splits the history at %j',
  (limits) => {
    const texts = runTask(exportHistory(buildHistory({ matchCount: 3 }), limits));
    expect(texts.map((text) => parseImportFile(text).matches.length)).toEqual([2, 1]);
  },
);

test('keeps two players of one name apart', () => {
  const { players } = importIntoEmptyAccount(exportText(buildHistory({ names: ['Mia', 'Mia'] })));
  expect(players.map(({ name }) => name)).toEqual(['Mia', 'Mia 2']);
});

test('writes a merged player as the canonical one', () => {
  const records = buildHistory();
  records.players.push({ ...records.players[0], id: crypto.randomUUID(), name: 'Mia R.' });
  records.players[0].mergedIntoId = records.players[2].id;
  expect(parseRows(exportText(records))[0].Player).toBe('Mia R.');
});

test('writes a merged game as the one that it counts for', () => {
  const records = buildHistory();
  const canonicalGame = { ...records.games[0], id: crypto.randomUUID(), name: 'House Spades' };
  records.games = [{ ...records.games[0], mergedIntoId: canonicalGame.id }, canonicalGame];
  const { games } = importIntoEmptyAccount(exportText(records));
  expect(games).toMatchObject([{ id: canonicalGame.id, name: 'House Spades' }]);
});

describe('an export and its import keep', () => {
  function expectRoundTrip(editHistory) {
    const builder = new RecordBuilder();
    const players = builder.addPlayers('Mia', 'Noé', 'Omar');
    const addMatch = (competitors) =>
      builder.addMatch({
        game: builder.addGame('spades'),
        competitors,
        rounds: [[1, 2]],
        status: 'active',
      });
    const match = editHistory(addMatch, players, builder.context);

    const { matches } = importIntoEmptyAccount(
      exportText({ ...builder.records, matches: [match] }),
    );

    expect(matches.map(omitTimestamps)).toEqual([omitTimestamps(match)]);
  }

  test('the inputs of a round', () =>
    expectRoundTrip((addMatch, players, { now }) => {
      const scores = { a: { points: 36, expression: '12×3', isPhaseMade: true } };
      const inputs = {
        scores,
        bids: { 'b-0': { bid: 0, isBlind: true } },
        tricks: { 'b-0': { tricks: 2 } },
      };
      return upsertRound(addMatch(players), { id: 'hand-2' }, inputs, now);
    }));

  test('participants who joined, left and changed seats', () =>
    expectRoundTrip((addMatch, [mia, noe, omar], context) => {
      const joinedMatch = addRound(
        addParticipant(addMatch([mia, noe]), omar, context),
        [3, 4, 5],
        context,
      );
      const leftMatch = editParticipant(joinedMatch, 'a', { leftAt: context.now }, context.now);
      return editMatch(leftMatch, { seatOrder: ['b', 'a'] }, context.now);
    }));

  test('an ad hoc pair and an unnamed side', () =>
    expectRoundTrip((addMatch, [mia, noe]) =>
      addMatch([{ memberIds: [mia.id, noe.id] }, { memberIds: [], label: { key: 'them' } }]),
    ));

  test('a finishing order that was set manually', () =>
    expectRoundTrip((addMatch, players, { now }) =>
      finishMatch(addMatch(players), { ranks: [3, 1, 2] }, now),
    ));
});

describe('a match of 2,000 entries', () => {
  const records = buildHistory();
  const [match] = records.matches;
  match.rounds = Array.from({ length: 2_000 }, (_, index) => ({
    id: crypto.randomUUID(),
    createdAt: match.startedAt + index,
    scores: { [index % 2 ? 'b' : 'a']: { points: -36, expression: '0-12×3' } },
  }));
  for (const participant of match.participants) participant.finalTotal = -36_000;
  const rows = parseRows(exportText(records));

  test('is read from sorted rows whose cells are truncated at 32,767 characters', () => {
    const savedRows = [...rows]
      .reverse()
      .map((row) => Object.values(row).map((cell) => cell.slice(0, 32_767)));
    const { matches } = importIntoEmptyAccount(Papa.unparse([Object.keys(rows[0]), ...savedRows]));
    expect(matches[0].rounds).toEqual(match.rounds);
  });

  test('is skipped if a row of its details is missing', () => {
    const { skippedRows } = parseImportFile(Papa.unparse(rows.slice(0, -1)));
    expect(skippedRows).toMatchObject([{ reason: 'missingRows' }]);
  });
});

describe('an export that a spreadsheet has saved again', () => {
  const text = exportText(buildHistory());
  const editRows = (edit) => Papa.unparse(edit(parseRows(text)), { delimiter: ';' });

  test.each([
    ['sorted rows', (rows) => rows.reverse()],
    ['reformatted dates', (rows) => rows.map((row) => ({ ...row, Date: '1/2/25' }))],
  ])('is read the same with %s', (_change, edit) => {
    expect(parseImportFile(editRows(edit))).toEqual(parseImportFile(text));
  });

  test.each(['5,100', '5.100', '5 100', '5100.00', '5.100E+03'])(
    'has its total %j read',
    (total) => {
      const rows = parseRows(exportText(buildHistory({ rounds: [[5_100, 20]] })));
      const { matches } = parseImportFile(Papa.unparse([{ ...rows[0], Score: total }, rows[1]]));
      expect(matches[0].participants[0].total).toBe(5_100);
    },
  );

  test.each([
    ['totalMismatch', (rows) => [{ ...rows[0], Score: '50' }, rows[1]]],
    ['missingRows', (rows) => rows.slice(0, 1)],
    ['invalidData', (rows) => rows.map((row) => ({ ...row, 'Match ID': 'constructor' }))],
  ])('has a match skipped with reason %s', (reason, edit) => {
    expect(parseImportFile(editRows(edit)).skippedRows).toMatchObject([{ reason }]);
  });
});

describe('a random history', () => {
  const characters = fc.oneof(
    fc.constantFrom(...'=+-@\'",;|\t\r\n \uFFFD\uFEFFé1'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const texts = fc.string({ unit: characters, maxLength: 5 });
  const names = texts.map(cleanName).filter((name) => name !== '' && name.length <= 30);
  const points = fc.oneof(fc.integer({ min: -9_999, max: 9_999 }), fc.constantFrom(0, 1, null));
  const matchOptions = fc.record({
    gameIndex: fc.nat(2),
    seating: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 2 }),
    hasTeams: fc.boolean(),
    rounds: fc.array(fc.array(points, { minLength: 6, maxLength: 6 }), { maxLength: 4 }),
    status: fc.constantFrom('finished', 'finished', 'abandoned', 'active'),
    winnerSeats: fc.option(fc.subarray([0, 1]), { nil: undefined, freq: 2 }),
    isForfeit: fc.constantFrom(false, false, false, true),
    notes: texts,
    startedAt: fc.integer({ min: 0, max: Date.UTC(2040, 0) }),
  });
  const histories = fc
    .tuple(
      fc.uniqueArray(names, { minLength: 10, maxLength: 10, selector: getNameKey }),
      fc.array(matchOptions, { minLength: 1, maxLength: 8 }),
    )
    .map(([nameList, matchList]) => {
      const builder = new RecordBuilder();
      const players = builder.addPlayers(...nameList.slice(0, 6));
      const teams = [0, 1, 2].map((index) =>
        builder.addTeam(players.slice(index * 2, index * 2 + 2), nameList[6 + index]),
      );
      const games = ['hearts', 'spades', { name: nameList[9] }].map((game) =>
        builder.addGame(game),
      );
      for (const { gameIndex, seating, hasTeams, rounds, isForfeit, ...options } of matchList) {
        const competitors = hasTeams ? teams : seating.map((index) => players[index]);
        const match = builder.addMatch({
          ...options,
          game: games[gameIndex],
          competitors,
          rounds: rounds.map((round) => round.slice(0, competitors.length)),
        });
        match.isForfeit = isForfeit && match.status === 'finished';
      }
      return builder.records;
    });

  function listMatchContents({ matches }) {
    return [...matches].sort(compareNewestFirst).map(omitTimestamps);
  }

  function computeAllStatistics(records, competitorIds) {
    const roster = createRoster(records.players, records.teams);
    const matches = listMatchContents(records);
    const statistics = competitorIds.flatMap((competitorId) =>
      ['individual', 'teams'].map((mode) =>
        computeStatistics(matches, roster, { ...NO_FILTER, competitorId, mode }),
      ),
    );
    return { statistics, ratings: computeRatings(matches, roster) };
  }

  function checkRoundTrip(compareAccounts) {
    const property = fc.property(histories, fc.constantFrom(',', ';'), (records, delimiter) => {
      compareAccounts(importIntoEmptyAccount(exportText(records, { delimiter })), records);
    });
    fc.assert(property, { seed: 3, numRuns: 80 });
  }

  test('round-trips with the same matches', () => {
    checkRoundTrip((imported, original) => {
      expect(listMatchContents(imported)).toEqual(listMatchContents(original));
    });
  });

  test('round-trips with the same players, teams and games', () => {
    checkRoundTrip((imported, original) => {
      for (const name of ['players', 'teams', 'games'])
        for (const { updatedAt, createdAt, ...fields } of imported[name])
          expect(original[name].find(({ id }) => id === fields.id)).toMatchObject(fields);
    });
  });

  test('round-trips with the same statistics', () => {
    checkRoundTrip((imported, original) => {
      const ids = [...original.players, ...original.teams].map(({ id }) => id);
      expect(computeAllStatistics(imported, ids)).toEqual(computeAllStatistics(original, ids));
    });
  });
});
