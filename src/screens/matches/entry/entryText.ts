import type { PointsError } from '../../../domain/match/roundValidation';
import { formatNumber } from '../../../formatters/format';
import { translate } from '../../../translations/translate';

export function describePointsError(error: PointsError | null): string | undefined {
  if (!error) return undefined;
  return translate(
    `matches.entry.errors.${error.kind}`,
    'limit' in error ? { limit: formatNumber(error.limit) } : {},
  );
}

/** For example "12 × 3 =". */
export function formatExpression(entry: string): string {
  const expression = entry
    .replace(/(\d)([+*-])/g, '$1 $2 ')
    .replaceAll('-', '−')
    .replaceAll('*', '×');
  return `${expression.trim()} =`;
}

export function describeUnexpectedSum(sum: number, expectedSums: readonly number[]): string {
  const texts = expectedSums.map(formatNumber);
  const values = { sum: formatNumber(sum), last: texts.at(-1) ?? '' };
  return texts.length === 1
    ? translate('matches.entry.unexpectedSum', values)
    : translate('matches.entry.unexpectedSumOfSeveral', {
        ...values,
        others: texts.slice(0, -1).join(', '),
      });
}
