import { forEachInSteps, type Task } from '../task';
import { DATE_ORDERS, parseDate, type DateOrder } from './dates';
import type { ReadingQuestion } from './readingQuestion';

/** Finds the one order that fits all of a file's dates, or the question that decides it. */
export function* detectDateOrder(
  texts: readonly string[],
  answer: DateOrder | undefined,
  defaultYear: number,
): Task<{ dateOrder: DateOrder; question: ReadingQuestion<DateOrder> | null }> {
  type Readings = Omit<ReadingQuestion<DateOrder>, 'answer'>;
  const readings: Readings[] = [];
  yield* forEachInSteps(texts, (text) => {
    if (/^\d{4}/.test(text)) return;
    const choices = DATE_ORDERS.flatMap((order) => {
      const date = parseDate(text, order, defaultYear);
      return date ? [{ answer: order, value: date.time }] : [];
    });
    if (choices.length > 0) readings.push({ example: text, choices });
  });

  const fittingOrders = DATE_ORDERS.filter((order) =>
    readings.every(({ choices }) => choices.some((choice) => choice.answer === order)),
  );
  // If the dates contradict each other, every order remains possible.
  const possibleOrders = fittingOrders.length > 0 ? fittingOrders : DATE_ORDERS;
  let question: ReadingQuestion<DateOrder> | null = null;
  let maxValueCount = 1;
  for (const { example, choices: allChoices } of readings) {
    const choices = allChoices.filter((choice) => possibleOrders.includes(choice.answer));
    const valueCount = new Set(choices.map(({ value }) => value)).size;
    if (valueCount <= maxValueCount) continue;
    maxValueCount = valueCount;
    question = { example, choices, answer: answer ?? null };
  }
  const [firstOrder = 'dayFirst'] = possibleOrders;
  return { dateOrder: answer ?? firstOrder, question };
}
