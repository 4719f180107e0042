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
function createCup(entrantCount, format, gameKey = 'dominoes') {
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
    const cup = createCup(4);
    cup.play(5);

    expect(cup.listPodium()).toEqual([]);
  });

  test('takes its podium from the final table', () => {
    const cup = createCup(4);
    cup.play();

    expect(cup.listPodium()).toEqual(['1 Ana', '2 Ben', '3 Carla']);
  });

  test('has joint champions when nothing separates them', () => {
    const cup = createCup(3);
    cup.play(Infinity, () => ({ rounds: [[100, 100]] }));

    expect(cup.listPodium()).toEqual(['1 Ana', '1 Ben', '1 Carla']);
  });

  test('ranks the lower totals first in a lowest-wins game', () => {
    const cup = createCup(4, undefined, 'hearts');
    cup.play(2, (_fixture, index) => ({ rounds: [[index === 0 ? 90 : 36, 109]] }));

    const { rows } = cup.getProgress().league.tables[0];

    expect(rows.map(({ entrantId }) => cup.getName(entrantId))).toEqual([
      'Ben',
      'Ana',
      'Diego',
      'Carla',
    ]);
  });

  test('counts a forfeit as a win at 0–0, whatever was scored before it', () => {
    const cup = createCup(4);
    const [match] = cup.play(1, () => ({ rounds: [[60, 5]], status: 'active' }));
    cup.editMatch(match, (_, now) =>
      finishMatch(match, { winnerSeats: [1], isForfeit: true }, now),
    );

    expect(cup.getProgress().league.tables[0].rows[0]).toMatchObject({
      entrantId: cup.players[3].id,
      standingPoints: 2,
      pointsFor: 0,
      pointsAgainst: 0,
    });
  });

  test.each([
    ['deleted', (match) => ({ ...match, deleted: true }), 'ready'],
    ['abandoned', abandonMatch, 'ready'],
    ['reopened', reopenMatch, 'active'],
  ])('takes a %s match out of the table', (_title, edit, expectedStatus) => {
    const cup = createCup(4);
    cup.editMatch(cup.play(1)[0], edit);

    const { fixtures, league } = cup.getProgress();

    expect(fixtures[0].status).toBe(expectedStatus);
    expect(league.tables[0].results).toEqual([]);
  });

  test('counts a match whose participants sit the other way round', () => {
    const cup = createCup(4);
    const [ana, , , diego] = cup.players;
    cup.addMatch(cup.getProgress().fixtures[0], { competitors: [diego, ana], rounds: [[101, 7]] });

    expect(cup.getProgress().fixtures[0]).toMatchObject({
      entrantIds: [ana.id, diego.id],
      totals: [7, 101],
      winnerIds: [diego.id],
    });
  });

  test('counts the matches from before and after an entrant was merged', () => {
    const cup = createCup(4);
    cup.play(2);
    cup.players[0].mergedIntoId = cup.builder.addPlayer('Ana Maria').id;
    cup.play();

    expect(cup.getProgress().league.tables[0].rows[0]).toMatchObject({
      entrantId: cup.players[0].id,
      winCount: 3,
    });
  });

  test('lists the rounds to play before the played ones', () => {
    const cup = createCup(6);
    cup.play(7);

    const rounds = sortRoundsNextFirst(cup.getProgress().rounds);

    expect(rounds.map(({ stage }) => stage.roundNumber)).toEqual([3, 4, 5, 2, 1]);
  });

  test('suggests resuming when every other fixture needs someone who is playing', () => {
    const cup = createCup(3);
    cup.play(1, () => ({ status: 'active' }));

    expect(getNextFixture(cup.getProgress()).status).toBe('active');
  });
});

describe('knockout', () => {
  test('gives third place to both losing semi-finalists', () => {
    const cup = createCup(6, KNOCKOUT);
    cup.play();

    expect(cup.listPodium()).toEqual(['1 Ana', '2 Ben', '3 Diego', '3 Carla']);
  });

  test('gives third place to the winner of the third-place match', () => {
    const cup = createCup(6, { ...KNOCKOUT, hasThirdPlaceMatch: true });
    cup.play();

    expect(cup.listPodium()).toEqual(['1 Ana', '2 Ben', '3 Carla']);
  });

  test('requires a single winner in the rules of its matches', () => {
    const [match] = createCup(4, KNOCKOUT).play(1);

    expect(match.ruleSnapshot.requiresSingleWinner).toBe(true);
  });

  test('advances nobody from a drawn match, and reports it', () => {
    const cup = createCup(4, KNOCKOUT);
    const [match] = cup.play(1, () => ({ rounds: [[100, 100]] }));

    const { fixtures, conflicts } = cup.getProgress();

    expect(fixtures.at(-1).entrantIds).toEqual([null, null]);
    expect(conflicts).toMatchObject([{ kind: 'no_winner', match }]);
  });

  test('a corrected semi-final changes the final, and reports the final that was played', () => {
    const cup = createCup(4, KNOCKOUT);
    const [semiFinal, , final] = cup.play();
    cup.editMatch(semiFinal, swapScores);

    const { fixtures, conflicts, podium } = cup.getProgress();

    expect(fixtures.at(-1).entrantIds.map(cup.getName)).toEqual(['Diego', 'Ben']);
    expect(conflicts).toMatchObject([{ kind: 'wrong_entrants', match: final }]);
    expect(podium).toEqual([]);
  });

  test('a final that was played again after a correction supersedes the first one', () => {
    const cup = createCup(4, KNOCKOUT);
    const [semiFinal, , final] = cup.play();
    cup.editMatch(semiFinal, swapScores);
    cup.play();

    expect(cup.getProgress().conflicts).toMatchObject([{ kind: 'superseded', match: final }]);
  });

  test('a reopened semi-final puts the final on hold', () => {
    const cup = createCup(4, KNOCKOUT);
    const [semiFinal, , final] = cup.play();
    cup.editMatch(semiFinal, reopenMatch);

    expect(cup.getProgress().conflicts).toMatchObject([{ kind: 'on_hold', match: final }]);
  });

  test('a final on hold no longer counts once its sides are to meet earlier', () => {
    const cup = createCup(6, GROUPS);
    const [ana, ben, carla, diego] = cup.players.map(({ id }) => id);
    cup.play();
    cup.championship.decisions.qualifierIds = [ana, ben, carla, diego];
    const final = cup.play().at(-1);

    cup.championship.decisions.qualifierIds = [ana, diego, carla, ben];

    expect(cup.getProgress().conflicts.at(-1)).toMatchObject({
      kind: 'wrong_entrants',
      match: final,
    });
  });

  test('the final counts again when the correction is taken back', () => {
    const cup = createCup(4, KNOCKOUT);
    const [semiFinal] = cup.play();
    cup.editMatch(semiFinal, swapScores);
    cup.editMatch(semiFinal, swapScores);

    expect(cup.listPodium()[0]).toBe('1 Ana');
  });
});

describe('groups, then knockout', () => {
  function confirmQualifiers(cup, pickedIds = []) {
    const decisions = decideQualifiers(cup.getProgress().league.tables, 2, pickedIds);
    Object.assign(cup.championship.decisions, decisions);
  }

  const listSemiFinals = (cup) =>
    cup
      .getProgress()
      .bracket.rounds[0].fixtures.map(({ entrantIds }) => entrantIds.map(cup.getName));

  function createCupWithTiedGroup() {
    const cup = createCup(6, GROUPS);
    cup.play(Infinity, ({ groupIndex }, index) => ({
      rounds: [groupIndex === 0 ? [100, 100] : [104, 60 + index]],
    }));
    return cup;
  }

  test('leaves the bracket empty until the organiser confirms', () => {
    const cup = createCup(6, GROUPS);
    cup.play();

    expect(cup.getProgress().qualifierStatus).toBe('due');
    expect(listSemiFinals(cup).flat()).toEqual([null, null, null, null]);
  });

  test('pairs each group winner with the runner-up of the other group', () => {
    const cup = createCup(6, GROUPS);
    cup.play();
    confirmQualifiers(cup);

    expect(listSemiFinals(cup)).toEqual([
      ['Ana', 'Carla'],
      ['Ben', 'Diego'],
    ]);
  });

  test('leaves a tie for the last qualifying rank to the organiser', () => {
    const cup = createCupWithTiedGroup();

    const { tiedIds, openSlotCount } = getQualification(cup.getProgress().league.tables[0], 2);

    expect([tiedIds.map(cup.getName), openSlotCount]).toEqual([['Ana', 'Diego', 'Eva'], 2]);
  });

  test('refuses to confirm while that tie is open', () => {
    expect(() => confirmQualifiers(createCupWithTiedGroup())).toThrow('pickedIds must hold 2');
  });

  test('advances the entrants that the organiser picked', () => {
    const cup = createCupWithTiedGroup();
    confirmQualifiers(cup, [cup.players[4].id, cup.players[3].id]);

    expect(listSemiFinals(cup).flat()).toEqual(expect.arrayContaining(['Eva', 'Diego']));
  });

  test('seeds the picked entrants alike in whichever order they were picked', () => {
    const cup = createCupWithTiedGroup();
    const pickedIds = [cup.players[4].id, cup.players[3].id];
    const { tables } = cup.getProgress().league;

    expect(decideQualifiers(tables, 2, pickedIds)).toEqual(
      decideQualifiers(tables, 2, pickedIds.reverse()),
    );
  });

  test('reports a corrected group result, and keeps the bracket until asked', () => {
    const cup = createCup(6, GROUPS);
    const [diegoAgainstEva] = cup.play();
    confirmQualifiers(cup);
    cup.editMatch(diegoAgainstEva, swapScores);

    expect(cup.getProgress()).toMatchObject({
      qualifierStatus: 'changed',
      qualifierChangeCause: 'result',
    });
    expect(listSemiFinals(cup).flat()).toContain('Diego');
  });
});

describe('series', () => {
  function createSeries(totalsByMatch, gameKey) {
    const cup = createCup(4, { kind: 'series' }, gameKey);
    for (const totals of totalsByMatch) {
      cup.builder.addMatch({
        game: cup.game,
        competitors: cup.players.filter((_, index) => totals[index] !== null),
        rounds: [totals.filter((total) => total !== null)],
        championshipId: cup.championship.id,
      });
    }
    return cup;
  }

  const listRows = (cup) =>
    cup
      .getProgress()
      .series.rows.map((row) => `${row.rank} ${cup.getName(row.entrantId)} ${row.standingPoints}`);

  test('adds up points by finishing rank among whoever was present', () => {
    const cup = createSeries([
      [100, 80, 60, null],
      [null, 100, 10, 50],
    ]);

    expect(listRows(cup)).toEqual(['1 Ben 17', '2 Ana 10', '3 Carla 10', '4 Diego 7']);
  });

  test('gives the points of a shared rank to each, and ranks the lowest first if that wins', () => {
    const cup = createSeries([[100, 20, 20, 60]], 'hearts');

    expect(listRows(cup)).toEqual(['1 Ben 10', '1 Carla 10', '3 Diego 5', '4 Ana 3']);
  });

  test('gives merged entrants one row', () => {
    const cup = createSeries([
      [100, 80, 60, null],
      [null, 10, 20, 50],
    ]);
    cup.players[3].mergedIntoId = cup.players[0].id;

    expect(listRows(cup)).toEqual(['1 Ana 20', '2 Ben 12', '2 Carla 12']);
  });

  test('keeps a match in its position when it is reopened and finished a week later', () => {
    const cup = createCup(4, { kind: 'series' });
    const options = {
      game: cup.game,
      competitors: cup.players,
      championshipId: cup.championship.id,
      rounds: [[100, 80, 60, 40]],
    };
    const matches = [1e6, 2e6, 3e6].map((startedAt) =>
      cup.builder.addMatch({ ...options, startedAt }),
    );
    cup.editMatch(matches[0], reopenMatch);
    expect(cup.getProgress().series.matches.at(-1)).toBe(matches[0]);

    cup.editMatch(matches[0], (match, now) => finishMatch({ ...match, durationMs: null }, {}, now));

    expect(cup.getProgress().series.matches.at(-1)).toBe(matches[0]);
  });

  test('has a champion only once the organiser ends it', () => {
    const cup = createSeries([[100, 80, 60, 40]]);
    expect(cup.listPodium()).toEqual([]);

    cup.championship.decisions.isSeriesEnded = true;

    expect(cup.listPodium()).toEqual(['1 Ana', '2 Ben', '3 Carla']);
  });
});
