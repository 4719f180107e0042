import { forEachInSteps, type Task } from '../../task';
import { detectDateOrder } from '../dateOrder';
import {
  isYearMissing,
  parseDate,
  PROVISIONAL_YEAR,
  type DateOrder,
  type ParsedDate,
} from '../dates';
import type { ImportAnswers, ImportQuestions } from '../types';
import type { RowGroup } from './rowGroups';

// A longer step forward is read as a step back, in a sheet that lists the newest match first.
const MAX_FORWARD_MONTH_COUNT = 8;
// A step of this many months against the sheet's direction crosses the end of a year.
const MIN_YEAR_END_MONTH_COUNT = 6;

interface MatchDates {
  /** Returns `null` for an unreadable date. */
  readDate: (group: RowGroup) => ParsedDate | null;
  questions: Pick<ImportQuestions, 'dateOrder' | 'year' | 'date'>;
}

/** Counts on from `firstYear`, so that January after December is in the next year. */
function assignYears(
  groups: RowGroup[],
  order: DateOrder,
  firstYear: number,
): Map<RowGroup, number> {
  const months = groups.map(({ date }) =>
    new Date(parseDate(date, order, PROVISIONAL_YEAR)?.time ?? NaN).getMonth(),
  );
  const monthSteps = months.map((month, index) => month - (months[index - 1] ?? month) || 0);
  const changes = monthSteps.filter((step) => step !== 0);
  const forwardCount = changes.filter((step) => (step + 12) % 12 <= MAX_FORWARD_MONTH_COUNT).length;
  const direction = forwardCount >= changes.length / 2 ? 1 : -1;
  let year = firstYear;
  return new Map(
    groups.map((group, index) => {
      if ((monthSteps[index] ?? 0) * direction <= -MIN_YEAR_END_MONTH_COUNT) year += direction;
      return [group, year];
    }),
  );
}

/** The keys hold only what the file says, so that another answer makes no new match. */
export function* readMatchDates(
  groups: readonly RowGroup[],
  hasDateColumn: boolean,
  answers: ImportAnswers,
): Task<MatchDates> {
  if (!hasDateColumn) {
    const day = new Date(answers.date ?? Date.UTC(PROVISIONAL_YEAR, 0, 2));
    const date = { time: day.setHours(12, 0, 0, 0), dayKey: '', timeKey: '' };
    const questions = { dateOrder: null, year: null, date: { answer: answers.date ?? null } };
    return { readDate: () => date, questions };
  }

  const firstYear = answers.year ?? PROVISIONAL_YEAR;
  const texts = [...new Set(groups.map(({ date }) => date))];
  const { dateOrder, question } = yield* detectDateOrder(texts, answers.dateOrder, firstYear);
  const datesByText = new Map<string, ParsedDate | null>();
  yield* forEachInSteps(texts, (text) => datesByText.set(text, parseDate(text, dateOrder)));
  const yearlessTexts = new Set(
    texts.filter((text) => !datesByText.get(text) && isYearMissing(text)),
  );
  const yearlessGroups = groups.filter(({ date }) => yearlessTexts.has(date));
  const yearsByGroup = assignYears(yearlessGroups, dateOrder, firstYear);
  const example = yearlessGroups[0]?.day;
  return {
    readDate: (group) =>
      datesByText.get(group.date) ?? parseDate(group.date, dateOrder, yearsByGroup.get(group)),
    questions: {
      dateOrder: question,
      year: example === undefined ? null : { example, answer: answers.year ?? null },
      date: null,
    },
  };
}
