import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { findDuplicateNames } from '../names';
import { findMergeConflict } from './duplicates';
import { createRoster, resolveId } from './roster';

let builder, game, ana, annie, ben, carla;

beforeEach(() => {
  builder = new RecordBuilder();
  game = builder.addGame('dominoes');
  [ana, annie, ben, carla] = builder.addPlayers('Ana', 'Annie', 'Ben', 'Carla');
});

const getRoster = () => createRoster(builder.records.players, builder.records.teams);
const findConflict = (...pair) =>
  findMergeConflict(pair, { ...builder.records, roster: getRoster() });

describe('findMergeConflict', () => {
  test('allows players whose matches and teams are separate', () => {
    builder.addMatch({ game, competitors: [ana, ben] });
    builder.addMatch({ game, competitors: [annie, ben] });
    builder.addTeam([ana, ben]);
    builder.addTeam([annie, ben]);

    expect(findConflict(ana, annie)).toBeNull();
  });

  test('rejects players who share a match', () => {
    const match = builder.addMatch({ game, competitors: [ana, annie] });

    expect(findConflict(ana, annie)).toEqual({ kind: 'sharedMatch', match });
  });

  test('rejects players who met in opposing teams', () => {
    const competitors = [builder.addTeam([ana, ben]), builder.addTeam([annie, carla])];
    const match = builder.addMatch({ game, competitors });

    expect(findConflict(ana, annie)).toEqual({ kind: 'sharedMatch', match });
  });

  test('rejects players who share a match through an earlier merge', () => {
    const match = builder.addMatch({ game, competitors: [annie, ben] });
    annie.mergedIntoId = ana.id;

    expect(findConflict(ana, ben)).toEqual({ kind: 'sharedMatch', match });
  });

  test('rejects players who share a team', () => {
    const team = builder.addTeam([ana, annie]);

    expect(findConflict(ana, annie)).toEqual({ kind: 'sharedTeam', team });
  });

  test('rejects entrants of one championship', () => {
    const championship = builder.addChampionship({ game, entrants: [ana, annie, ben] });

    expect(findConflict(ana, annie)).toEqual({ kind: 'sharedChampionship', championship });
  });

  test('rejects teams with different members', () => {
    expect(findConflict(builder.addTeam([ana, ben]), builder.addTeam([annie, ben]))).toEqual({
      kind: 'differentMembers',
    });
  });

  test('allows teams whose members are the same after a merge, in any order', () => {
    annie.mergedIntoId = ana.id;

    expect(findConflict(builder.addTeam([ana, ben]), builder.addTeam([ben, annie]))).toBeNull();
  });
});

test('merges in opposite directions keep the lower id', () => {
  ana.mergedIntoId = annie.id;
  annie.mergedIntoId = ana.id;
  const [lowerId] = [ana.id, annie.id].sort();

  expect([ana, annie].map(({ id }) => resolveId(getRoster(), id))).toEqual([lowerId, lowerId]);
});

describe('findDuplicateNames', () => {
  test('finds names that differ only in case', () => {
    const duplicateName = builder.addPlayer('ANA');

    expect(findDuplicateNames(builder.records.players)).toEqual([ana, duplicateName]);
  });

  test('finds names that differ only in repeated whitespace', () => {
    const players = builder.addPlayers('Zoe Lee', 'Zoe  Lee');

    expect(findDuplicateNames(builder.records.players)).toEqual(players);
  });

  test('finds none among distinct names', () => {
    expect(findDuplicateNames(builder.records.players)).toBeNull();
  });
});
