import { getProgress } from '../../../dev/sample/championships';
import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { idSchema } from '../records/base';
import { championshipSchema } from '../records/championship';
import { getSeedOrder } from './bracket';
import { countFixtures, createFormat } from './formats';
import { assignGroups, seedQualifiers } from './groups';
import { scheduleRoundRobin } from './roundRobin';
import { DEFAULT_FORMAT_OPTIONS, getGroupCountRange, getQualifierRange } from './setup';

// The input space is small, so each property is checked for every count instead of a sample.
const listRange = ({ minimum, maximum }) =>
  Array.from({ length: maximum - minimum + 1 }, (_, index) => minimum + index);
const ENTRANT_COUNTS = listRange({ minimum: 3, maximum: 32 });

const createIds = (count) => Array.from({ length: count }, (_, index) => `e${index}`);

function countOccurrences(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

function createChampionship(entrantCount, options) {
  const builder = new RecordBuilder();
  const championship = builder.addChampionship({
    game: builder.addGame('dominoes'),
    entrants: builder.addPlayers(...createIds(entrantCount)),
    format: createFormat({ ...DEFAULT_FORMAT_OPTIONS, ...options }, entrantCount),
  });
  return { championship, progress: getProgress(builder, championship) };
}

describe.each(ENTRANT_COUNTS)('%i entrants', (entrantCount) => {
  const entrantIds = createIds(entrantCount);

  describe.each([1, 2])('round robin of %i legs', (legCount) => {
    const rounds = scheduleRoundRobin(entrantIds, legCount === 2);

    test('every pair meets once per leg', () => {
      const meetingCounts = countOccurrences(
        rounds.flatMap(({ pairs }) => pairs.map((pair) => [...pair].sort().join())),
      );

      expect(meetingCounts.size).toBe((entrantCount * (entrantCount - 1)) / 2);
      expect(new Set(meetingCounts.values())).toEqual(new Set([legCount]));
    });

    test('each entrant plays or has the bye exactly once per round', () => {
      for (const { pairs, byeId } of rounds) {
        expect([...pairs.flat(), ...(byeId ? [byeId] : [])].sort()).toEqual([...entrantIds].sort());
      }
    });

    test('byes are spread evenly', () => {
      const byeCounts = countOccurrences(rounds.map(({ byeId }) => byeId));

      expect(entrantIds.map((id) => byeCounts.get(id) ?? 0)).toEqual(
        entrantIds.map(() => (entrantCount % 2) * legCount),
      );
    });
  });

  test('seeds 1 and 2 are in opposite halves, so they can meet only in the final', () => {
    const { championship, progress } = createChampionship(entrantCount, { kind: 'knockout' });
    const { nodes } = progress.bracket.columns[0];

    const getHalf = (entrantId) => {
      const index = nodes.findIndex((node) =>
        (node.fixture?.entrantIds ?? [node.entrantId]).includes(entrantId),
      );
      return Math.floor((2 * index) / nodes.length);
    };

    expect(championship.entrantIds.slice(0, 2).map(getHalf)).toEqual([0, 1]);
  });

  test('the top seeds get the knockout byes', () => {
    const { championship, progress } = createChampionship(entrantCount, { kind: 'knockout' });
    const byeCount = 2 ** Math.ceil(Math.log2(entrantCount)) - entrantCount;

    expect([...progress.rounds[0].byeIds].sort()).toEqual(
      championship.entrantIds.slice(0, byeCount).sort(),
    );
  });

  test('group sizes differ by at most one', () => {
    for (const groupCount of listRange(getGroupCountRange(entrantCount))) {
      const groups = assignGroups(entrantIds, groupCount);
      const sizes = groups.map(({ length }) => length);

      expect(groups.flat().sort()).toEqual([...entrantIds].sort());
      expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
    }
  });

  describe.each(['round_robin', 'knockout', 'groups_knockout'])('the format %s', (kind) => {
    const options = { kind, isDouble: true, hasThirdPlaceMatch: true, qualifiersPerGroup: 9 };
    const { championship, progress } = createChampionship(entrantCount, options);

    test('gives a valid championship', () => {
      expect(championshipSchema.parse(championship)).toEqual(championship);
    });

    test('has as many distinct fixture ids as countFixtures returns', () => {
      const fixtureIds = new Set(progress.fixtures.map(({ id }) => idSchema.parse(id)));

      expect(fixtureIds.size).toBe(countFixtures(championship.format, championship.entrantIds));
    });
  });
});

test('the schedule that stored fixture ids refer to stays the same', () => {
  const rounds = scheduleRoundRobin([...'abcd'], false);

  expect(rounds.map(({ pairs }) => pairs.map((pair) => pair.join('')).join(' '))).toEqual([
    'ad bc',
    'ca db',
    'ab cd',
  ]);
});

test('seeds go into the groups back and forth', () => {
  expect(assignGroups([...'abcdef'], 2)).toEqual([[...'ade'], [...'bcf']]);
});

describe.each(listRange({ minimum: 2, maximum: 8 }))('%i groups', (groupCount) => {
  /** Returns the group of each first-round slot, or `undefined` opposite a bye. */
  function getSlotGroups(qualifiersPerGroup) {
    const seedIds = seedQualifiers(
      [...'ABCDEFGH'.slice(0, groupCount)].map((letter) =>
        createIds(qualifiersPerGroup).map((id) => letter + id),
      ),
    );
    return getSeedOrder(seedIds.length).map((seed) => seedIds[seed]?.[0]);
  }

  test.each(listRange(getQualifierRange(32, groupCount)))(
    'with %i advancing, no first-round fixture is a rematch',
    (qualifiersPerGroup) => {
      const groups = getSlotGroups(qualifiersPerGroup);

      expect(
        groups.filter((group, slot) => group === groups[slot % 2 === 0 ? slot + 1 : slot - 1]),
      ).toEqual([]);
    },
  );
});

test.each([2, 4, 8])('the top two of each of %i groups are in opposite halves', (groupCount) => {
  const seedIds = seedQualifiers(createIds(groupCount).map((id) => [`${id}-1`, `${id}-2`]));

  const topHalfGroups = getSeedOrder(seedIds.length)
    .slice(0, groupCount)
    .map((seed) => seedIds[seed].split('-')[0]);

  expect(new Set(topHalfGroups).size).toBe(groupCount);
});
