import {
  addFixtureMatch,
  getProgress,
  playDrawnRounds,
  playFixtures,
} from '../../dev/sample/championships';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { applyLocale } from '../../tests/support/locales';
import { decideQualifiers } from '../domain/championship/groups';
import { createRoster } from '../domain/roster/roster';
import { renderChampionshipReport } from './championshipReport';

function renderReport(format, { firstName = 'Ana', name, addResults = playFixtures } = {}) {
  const builder = new RecordBuilder();
  const entrants = builder.addPlayers(firstName, 'Ben', 'Carla', 'Diego');
  const game = builder.addGame('dominoes');
  const championship = builder.addChampionship({ game, entrants, format, name });
  addResults(builder, championship);
  const view = {
    championship,
    progress: getProgress(builder, championship),
    roster: createRoster(entrants, []),
    gameName: game.name,
  };
  return renderChampionshipReport(view, builder.context.now);
}

const extractText = (markup) =>
  markup.replace(/<style>.*?<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');

const KNOCKOUT = { kind: 'knockout', hasThirdPlaceMatch: false };

test.each([
  ['champion', 'Champion Ana 2nd Ben · 3rd Carla'],
  ['standings', '1 Ana 3 3 0 0 330 264 +66 6'],
  ['results', 'Round 1 1 Ana Diego 107–87 Round 1 2 Ben Carla'],
])('has the %s of a round robin', (_section, expectedText) => {
  expect(extractText(renderReport())).toContain(expectedText);
});

test('has the bracket of a knockout', () => {
  expect(extractText(renderReport(KNOCKOUT))).toContain(
    'Bracket Semi-finals Ana 107 Diego 87 Ben 113 Carla 87 Final Ana 105 Ben 89',
  );
});

test('has the finishing order of each match of a series', () => {
  const addResults = (builder, { id }) => {
    const { players, games } = builder.records;
    const rounds = [[60, 100, 80, 5]];
    builder.addMatch({ game: games[0], competitors: players, rounds, championshipId: id });
  };

  expect(extractText(renderReport({ kind: 'series' }, { addResults }))).toContain(
    '1. Ben (100) · 2. Carla (80) · 3. Ana (60) · 4. Diego (5)',
  );
});

test('ranks nobody before the first result', () => {
  expect(extractText(renderReport(undefined, { addResults() {} }))).toContain('Pts – Ana 0');
});

test('has the notices that the screen shows', () => {
  const addResults = (builder, championship) => {
    const [fixture] = getProgress(builder, championship).fixtures;
    for (const rounds of [[[100, 5]], [[5, 100]]])
      addFixtureMatch(builder, championship, fixture, { rounds });
  };

  expect(extractText(renderReport(undefined, { addResults }))).toContain(
    'Ana v Diego was scored more than once.',
  );
});

test('marks those who were picked to advance from a tied group', () => {
  const format = { ...KNOCKOUT, kind: 'groups_knockout', groupCount: 1, qualifiersPerGroup: 2 };
  const addResults = (builder, championship) => {
    playFixtures(builder, championship, Infinity, () => ({ rounds: [[100, 100]] }));
    const { tables } = getProgress(builder, championship).league;
    Object.assign(
      championship.decisions,
      decideQualifiers(tables, 2, championship.entrantIds.slice(2)),
    );
  };

  const text = extractText(renderReport(format, { addResults }));

  expect(text.match(/\w+(?= Advanced)/g)).toEqual(['Carla', 'Diego']);
});

test('names both partners of each side with rotating partners', () => {
  const addResults = (builder, championship) => playDrawnRounds(builder, championship, 1);

  expect(extractText(renderReport({ kind: 'rotation', roundCount: 3 }, { addResults }))).toMatch(
    /Round 1 1 \w+ &#38; \w+ \w+ &#38; \w+ \d+–\d+/,
  );
});

test.each([undefined, KNOCKOUT])('keeps markup in names as text', (format) => {
  expect(renderReport(format, { firstName: '<img src=x>', name: '<img>' })).not.toContain('<img');
});

describe('in Portuguese', () => {
  beforeEach(() => applyLocale('pt-BR'));
  afterEach(() => applyLocale('en-GB'));

  test('has the language tag', () => {
    expect(renderReport()).toContain('<html lang="pt-BR">');
  });

  test('is translated', () => {
    expect(renderReport({ ...KNOCKOUT, hasThirdPlaceMatch: true })).toContain('Terceiro lugar');
  });
});
