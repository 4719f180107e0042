import { addFixtureMatch, getProgress, playFixtures } from '../../../dev/sample/championships';
import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { abandonMatch, finishMatch, reopenMatch } from '../match/edits';
import { editRound } from '../match/roundEdits';
import { decideQualifiers, getQualification } from './groups';
import { getNextFixture, sortRoundsNextFirst } from './progress';

const NAMES = ['Ana', 'Ben', 'Carla', 'Diego', 'Eva', 'Femi'];
const KNOCKOUT = { kind: 'knockout', hasThirdPlaceMatch: false };
const GROUPS = { ...KNOCKOUT, kind: 'groups_knockout', groupCount: 2, qualifiersPerGroup: 2 };

/** `play` lets the better seed win, and the seeds are in the order of `NAMES`. */
function createScenario(entrantCount, format, gameKey = 'dominoes') {
  const builder = new RecordBuilder();
  const players = builder.addPlayers(...NAMES.slice(0, entrantCount));
  const game = builder.addGame(gameKey);
  const championship = builder.addChampionship({ game, entrants: players, format });
  const getName = (id) => players.find((player) => player.id === id)?.name ?? null;
  return {
    builder,
    players,
    game,
    championship,
    getName,
    getProgress: () => getProgress(builder, championship),
    play: (...options) => playFixtures(builder, championship, ...options),
    addMatch: (fixture, options) => addFixtureMatch(builder, championship, fixture, options),
    editMatch: (match, edit) => Object.assign(match, edit(match, builder.context.now)),
    listPodium: () =>
      getProgress(builder, championship).podium.map(
        ({ rank, entrantId }) => `${rank} ${getName(entrantId)}`,
      ),
  };
}

function swapScores(match, now) {
  const [{ id, scores }] = match.rounds;
  return editRound(match, id, { scores: { a: scores.b, b: scores.a } }, now);
}

describe('round robin', () => {
  test('has no champion before its last fixture', () => {
    const scenario = createScenario(4);
    scenario.play(5);

    expect(scenario.listPodium()).toEqual([]);
  });

  test('takes its podium from the final table', () => {
    const scenario = createScenario(4);
    scenario.play();

    expect(scenario.listPodium()).toEqual(['1 Ana', '2 Ben', '3 Carla']);
  });

  test('has joint champions when nothing separates them', () => {
    const scenario = createScenario(3);
    scenario.play(Infinity, () => ({ rounds: [[100, 100]] }));

    expect(scenario.listPodium()).toEqual(['1 Ana', '1 Ben', '1 Carla']);
  });

  test('ranks the lower totals first in a lowest-wins game', () => {
    const scenario = createScenario(4, undefined, 'hearts');
    scenario.play(2, (_fixture, index) => ({ rounds: [[index === 0 ? 90 : 36, 109]] }));

    const { rows } = scenario.getProgress().league.tables[0];

    expect(rows.map(({ entrantId }) => scenario.getName(entrantId))).toEqual([
      'Ben',
      'Ana',
      'Diego',
      'Carla',
    ]);
  });

  test('counts a forfeit as a win at 0–0, whatever was scored before it', () => {
    const scenario = createScenario(4);
    const [match] = scenario.play(1, () => ({ rounds: [[60, 5]], status: 'active' }));
    scenario.editMatch(match, (_, now) =>
      finishMatch(match, { winnerSeats: [1], isForfeit: true }, now),
    );

    expect(scenario.getProgress().league.tables[0].rows[0]).toMatchObject({
      entrantId: scenario.players[3].id,
      standingPoints: 2,
      pointsFor: 0,
      pointsAgainst: 0,
    });
  });

  test.each([
    ['deleted', (match) => ({ ...match, deleted: true }), 'ready'],
    ['abandoned', abandonMatch, 'ready'],
    ['reopened', reopenMatch, 'active'],
  ])('removes a %s match from the table', (_title, edit, expectedStatus) => {
    const scenario = createScenario(4);
    scenario.editMatch(scenario.play(1)[0], edit);

    const { fixtures, league } = scenario.getProgress();

    expect(fixtures[0].status).toBe(expectedStatus);
    expect(league.tables[0].results).toEqual([]);
  });

  test('counts a match whose participants have swapped seats', () => {
    const scenario = createScenario(4);
    const [ana, , , diego] = scenario.players;
    scenario.addMatch(scenario.getProgress().fixtures[0], {
      competitors: [diego, ana],
      rounds: [[101, 7]],
    });

    expect(scenario.getProgress().fixtures[0]).toMatchObject({
      entrantIds: [ana.id, diego.id],
      totals: [7, 101],
      winnerIds: [diego.id],
    });
  });

  test('counts the matches from before and after an entrant was merged', () => {
    const scenario = createScenario(4);
    scenario.play(2);
    scenario.players[0].mergedIntoId = scenario.builder.addPlayer('Ana Maria').id;
    scenario.play();

    expect(scenario.getProgress().league.tables[0].rows[0]).toMatchObject({
      entrantId: scenario.players[0].id,
      winCount: 3,
    });
  });

  test('lists the rounds to play before the played ones', () => {
    const scenario = createScenario(6);
    scenario.play(7);

    const rounds = sortRoundsNextFirst(scenario.getProgress().rounds);

    expect(rounds.map(({ stage }) => stage.roundNumber)).toEqual([3, 4, 5, 2, 1]);
  });

  test('suggests resuming when every other fixture needs someone who is playing', () => {
    const scenario = createScenario(3);
    scenario.play(1, () => ({ status: 'active' }));

    expect(getNextFixture(scenario.getProgress()).status).toBe('active');
  });
});

describe('knockout', () => {
  test('gives third place to both losing semi-finalists', () => {
    const scenario = createScenario(6, KNOCKOUT);
    scenario.play();

    expect(scenario.listPodium()).toEqual(['1 Ana', '2 Ben', '3 Diego', '3 Carla']);
  });

  test('gives third place to the winner of the third-place match', () => {
    const scenario = createScenario(6, { ...KNOCKOUT, hasThirdPlaceMatch: true });
    scenario.play();

    expect(scenario.listPodium()).toEqual(['1 Ana', '2 Ben', '3 Carla']);
  });

  test('requires a single winner in the rules of its matches', () => {
    const [match] = createScenario(4, KNOCKOUT).play(1);

    expect(match.ruleSnapshot.requiresSingleWinner).toBe(true);
  });

  describe('a drawn semi-final', () => {
    const scenario = createScenario(4, KNOCKOUT);
    const [match] = scenario.play(1, () => ({ rounds: [[100, 100]] }));
    const { fixtures, conflicts } = scenario.getProgress();

    test('advances nobody', () => {
      expect(fixtures.at(-1).entrantIds).toEqual([null, null]);
    });

    test('is reported as a conflict', () => {
      expect(conflicts).toMatchObject([{ kind: 'no_winner', match }]);
    });
  });

  describe('a semi-final that is corrected after the final', () => {
    const scenario = createScenario(4, KNOCKOUT);
    const [semiFinal, , final] = scenario.play();
    scenario.editMatch(semiFinal, swapScores);
    const { fixtures, conflicts, podium } = scenario.getProgress();

    test('changes the entrants of the final', () => {
      expect(fixtures.at(-1).entrantIds.map(scenario.getName)).toEqual(['Diego', 'Ben']);
    });

    test('makes the played final a conflict', () => {
      expect(conflicts).toMatchObject([{ kind: 'wrong_entrants', match: final }]);
    });

    test('clears the podium', () => {
      expect(podium).toEqual([]);
    });
  });

  test('a final that was played again after a correction supersedes the first one', () => {
    const scenario = createScenario(4, KNOCKOUT);
    const [semiFinal, , final] = scenario.play();
    scenario.editMatch(semiFinal, swapScores);
    scenario.play();

    expect(scenario.getProgress().conflicts).toMatchObject([{ kind: 'superseded', match: final }]);
  });

  test('a reopened semi-final puts the final on hold', () => {
    const scenario = createScenario(4, KNOCKOUT);
    const [semiFinal, , final] = scenario.play();
    scenario.editMatch(semiFinal, reopenMatch);

    expect(scenario.getProgress().conflicts).toMatchObject([{ kind: 'on_hold', match: final }]);
  });

  test('a final on hold no longer counts once its sides are to meet earlier', () => {
    const scenario = createScenario(6, GROUPS);
    const [ana, ben, carla, diego] = scenario.players.map(({ id }) => id);
    scenario.play();
    scenario.championship.decisions.qualifierIds = [ana, ben, carla, diego];
    const final = scenario.play().at(-1);

    scenario.championship.decisions.qualifierIds = [ana, diego, carla, ben];

    expect(scenario.getProgress().conflicts.at(-1)).toMatchObject({
      kind: 'wrong_entrants',
      match: final,
    });
  });

  test('the final counts again when the correction is reverted', () => {
    const scenario = createScenario(4, KNOCKOUT);
    const [semiFinal] = scenario.play();
    scenario.editMatch(semiFinal, swapScores);
    scenario.editMatch(semiFinal, swapScores);

    expect(scenario.listPodium()[0]).toBe('1 Ana');
  });
});

describe('groups, then knockout', () => {
  function confirmQualifiers(scenario, pickedIds = []) {
    const decisions = decideQualifiers(scenario.getProgress().league.tables, 2, pickedIds);
    Object.assign(scenario.championship.decisions, decisions);
  }

  const listSemiFinals = (scenario) =>
    scenario
      .getProgress()
      .bracket.rounds[0].fixtures.map(({ entrantIds }) => entrantIds.map(scenario.getName));

  function createTiedGroupScenario() {
    const scenario = createScenario(6, GROUPS);
    scenario.play(Infinity, ({ groupIndex }, index) => ({
      rounds: [groupIndex === 0 ? [100, 100] : [104, 60 + index]],
    }));
    return scenario;
  }

  test('leaves the bracket empty until the organiser confirms', () => {
    const scenario = createScenario(6, GROUPS);
    scenario.play();

    expect(scenario.getProgress().qualifierStatus).toBe('due');
    expect(listSemiFinals(scenario).flat()).toEqual([null, null, null, null]);
  });

  test('pairs each group winner with the runner-up of the other group', () => {
    const scenario = createScenario(6, GROUPS);
    scenario.play();
    confirmQualifiers(scenario);

    expect(listSemiFinals(scenario)).toEqual([
      ['Ana', 'Carla'],
      ['Ben', 'Diego'],
    ]);
  });

  test('leaves a tie for the last qualifying rank to the organiser', () => {
    const scenario = createTiedGroupScenario();

    const { tiedIds, openSlotCount } = getQualification(scenario.getProgress().league.tables[0], 2);

    expect([tiedIds.map(scenario.getName), openSlotCount]).toEqual([['Ana', 'Diego', 'Eva'], 2]);
  });

  test('rejects a confirmation while that tie is open', () => {
    expect(() => confirmQualifiers(createTiedGroupScenario())).toThrow('pickedIds must hold 2');
  });

  test('advances the entrants that the organiser picked', () => {
    const scenario = createTiedGroupScenario();
    confirmQualifiers(scenario, [scenario.players[4].id, scenario.players[3].id]);

    expect(listSemiFinals(scenario).flat()).toEqual(expect.arrayContaining(['Eva', 'Diego']));
  });

  test('seeds the picked entrants independently of the order of the picks', () => {
    const scenario = createTiedGroupScenario();
    const pickedIds = [scenario.players[4].id, scenario.players[3].id];
    const { tables } = scenario.getProgress().league;

    expect(decideQualifiers(tables, 2, pickedIds)).toEqual(
      decideQualifiers(tables, 2, pickedIds.reverse()),
    );
  });

  describe('a group result that is corrected after the confirmation', () => {
    const scenario = createScenario(6, GROUPS);
    const [diegoAgainstEva] = scenario.play();
    confirmQualifiers(scenario);
    scenario.editMatch(diegoAgainstEva, swapScores);

    test('is reported as a change', () => {
      expect(scenario.getProgress()).toMatchObject({
        qualifierStatus: 'changed',
        qualifierChangeCause: 'result',
      });
    });

    test('leaves the bracket unchanged', () => {
      expect(listSemiFinals(scenario).flat()).toContain('Diego');
    });
  });
});

describe('series', () => {
  function createSeries(totalsByMatch, gameKey) {
    const scenario = createScenario(4, { kind: 'series' }, gameKey);
    for (const totals of totalsByMatch) {
      scenario.builder.addMatch({
        game: scenario.game,
        competitors: scenario.players.filter((_, index) => totals[index] !== null),
        rounds: [totals.filter((total) => total !== null)],
        championshipId: scenario.championship.id,
      });
    }
    return scenario;
  }

  const listRows = (scenario) =>
    scenario
      .getProgress()
      .series.rows.map(
        (row) => `${row.rank} ${scenario.getName(row.entrantId)} ${row.standingPoints}`,
      );

  test('adds up points by finishing rank among whoever was present', () => {
    const scenario = createSeries([
      [100, 80, 60, null],
      [null, 100, 10, 50],
    ]);

    expect(listRows(scenario)).toEqual(['1 Ben 17', '2 Ana 10', '3 Carla 10', '4 Diego 7']);
  });

  test('gives the points of a shared rank to each', () => {
    const scenario = createSeries([[20, 100, 100, 60]]);

    expect(listRows(scenario)).toEqual(['1 Ben 10', '1 Carla 10', '3 Diego 5', '4 Ana 3']);
  });

  test('ranks the lowest total first in a lowest-wins game', () => {
    const scenario = createSeries([[100, 20, 30, 60]], 'hearts');

    expect(listRows(scenario)).toEqual(['1 Ben 10', '2 Carla 7', '3 Diego 5', '4 Ana 3']);
  });

  test('counts only the better seat of an entrant whom a merge left with two', () => {
    const scenario = createSeries([[40, 80, 60, 100]]);
    scenario.players[3].mergedIntoId = scenario.players[0].id;

    expect(listRows(scenario)).toEqual(['1 Ana 10', '2 Ben 7', '3 Carla 5']);
  });

  test('gives merged entrants one row', () => {
    const scenario = createSeries([
      [100, 80, 60, null],
      [null, 10, 20, 50],
    ]);
    scenario.players[3].mergedIntoId = scenario.players[0].id;

    expect(listRows(scenario)).toEqual(['1 Ana 20', '2 Ben 12', '2 Carla 12']);
  });

  test('keeps a match in its position when it is reopened and finished a week later', () => {
    const scenario = createScenario(4, { kind: 'series' });
    const options = {
      game: scenario.game,
      competitors: scenario.players,
      championshipId: scenario.championship.id,
      rounds: [[100, 80, 60, 40]],
    };
    const matches = [1e6, 2e6, 3e6].map((startedAt) =>
      scenario.builder.addMatch({ ...options, startedAt }),
    );
    scenario.editMatch(matches[0], reopenMatch);
    expect(scenario.getProgress().series.matches.at(-1)).toBe(matches[0]);

    scenario.editMatch(matches[0], (match, now) =>
      finishMatch({ ...match, durationMs: null }, {}, now),
    );

    expect(scenario.getProgress().series.matches.at(-1)).toBe(matches[0]);
  });

  test('has a champion only once the organiser ends it', () => {
    const scenario = createSeries([[100, 80, 60, 40]]);
    expect(scenario.listPodium()).toEqual([]);

    scenario.championship.decisions.isSeriesEnded = true;

    expect(scenario.listPodium()).toEqual(['1 Ana', '2 Ben', '3 Carla']);
  });
});
