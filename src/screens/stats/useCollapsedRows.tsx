import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { translate } from '../../translations/translate';

const ROW_COUNT_STEP = 25;

/** Returns the first rows of a card, and a button that adds more while some are hidden. */
export function useCollapsedRows<Row>(
  rows: readonly Row[],
  title: string,
  initialRowCount = 8,
): [Row[], ReactNode] {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const label = translate('stats.showMore');
  const showMoreButton = rows.length > rowCount && (
    <Button
      variant="link"
      label={label}
      accessibilityLabel={`${label}: ${title}`}
      onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
    />
  );
  return [rows.slice(0, rowCount), showMoreButton];
}
