// Recognises a column that a spreadsheet's formula computes from other columns.
import { sumBy } from '../../sumBy';
import type { Column } from './columns';

// The formulas to try grow with the cube of the column count.
const MAX_OPERAND_COUNT = 12;

type Series = Column['numbers'];
type Formula = (rowIndex: number) => number;

const sumValues = (values: number[]): number => sumBy(values, (value) => value);

const PAIR_FORMULAS: ((first: number, second: number) => number)[] = [
  (first, second) => first + second,
  (first, second) => first - second,
  (first, second) => Math.abs(first - second),
  (first, second) => first / second,
  (first, second) => first / (first + second),
  (first, second) => (100 * first) / (first + second),
  (first, second) => Number(first > second),
];

const RANGE_FORMULAS: ((values: number[]) => number)[] = [
  sumValues,
  (values) => sumValues(values) / values.length,
  (values) => Math.max(...values),
  (values) => Math.min(...values),
  (values) => Math.max(...values) - Math.min(...values),
];

function listFormulas(operands: Series[]): Formula[] {
  return operands.flatMap((first, firstIndex) =>
    operands.flatMap((second, secondIndex): Formula[] => {
      if (first === second) return [];
      const range = operands.slice(firstIndex, secondIndex + 1);
      const getRangeValues = (row: number): number[] =>
        range.map((series) => series[row] ?? NaN).filter(Number.isFinite);
      return [
        ...PAIR_FORMULAS.map(
          (compute) => (row: number) => compute(first[row] ?? NaN, second[row] ?? NaN),
        ),
        ...(range.length > 1 ? RANGE_FORMULAS : []).map(
          (compute) => (row: number) => compute(getRangeValues(row)),
        ),
      ];
    }),
  );
}

/** True if `shown` is `exact`, rounded to the decimals that it shows. */
function isShownAs(exact: number, shown: number): boolean {
  if (Number.isNaN(exact) || Math.abs(exact - shown) >= 1) return false;
  const decimalCount = String(shown).split('.')[1]?.length ?? 0;
  // Small whole numbers would match a rounded ratio by chance.
  const tolerance = decimalCount === 0 && Math.abs(shown) < 10 ? 0.01 : 0.51 / 10 ** decimalCount;
  return Math.abs(exact - shown) <= tolerance;
}

function matchesFormula(target: Series, formula: Formula): boolean {
  return target.every((value, row) => Number.isNaN(value) || isShownAs(formula(row), value));
}

/** True if `target` is the running sum or the running mean of `formula`. */
function matchesRunningFormula(target: Series, formula: Formula): boolean {
  const getSum: Formula = (row) => (row < 0 ? 0 : getSum(row - 1) + (formula(row) || 0));
  return matchesFormula(target, getSum) || matchesFormula(target, (row) => getSum(row) / (row + 1));
}

/** True for a sum, difference, ratio, extreme, mean or running total of `otherColumns`. */
export function isComputedColumn(column: Column, otherColumns: readonly Column[]): boolean {
  const target = column.numbers;
  const values = [...new Set(target.filter(Number.isFinite))];
  // A few small scores fit some formula by chance.
  const minValueCount = values.every((value) => Math.abs(value) >= 10) ? 2 : 3;
  if (values.length < minValueCount || otherColumns.length > MAX_OPERAND_COUNT) return false;

  const operands = otherColumns.map(({ numbers }) => numbers);
  const formulas = listFormulas(operands);
  const accumulatedFormulas = [
    ...formulas,
    ...operands.map((series) => (row: number) => series[row] ?? NaN),
    // Its running sum numbers the rows.
    () => 1,
  ];
  return (
    formulas.some((formula) => matchesFormula(target, formula)) ||
    accumulatedFormulas.some((formula) => matchesRunningFormula(target, formula))
  );
}
