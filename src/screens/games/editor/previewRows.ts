import { listIntegers } from '../../../domain/games/integerLists';
import type { ScoreSheet, SheetOfKind } from '../../../domain/games/templateSheets';
import { formatNumber, formatSignedNumber } from '../../../formatters/format';
import { getLabelText } from '../../../formatters/gameText';
import { translate } from '../../../translations/translate';

const ROW_NUMBERS = listIntegers(1, 3);

/** A row of the preview's table. `cell` is the hint in each participant's empty cell. */
export interface PreviewRow {
  label: string;
  cell?: string;
}

function listHandRows({ hands }: SheetOfKind<'bids'>): PreviewRow[] {
  const { sequence, maxHandSize } = hands;
  return ROW_NUMBERS.map((number) => {
    const sizes = {
      fixed: maxHandSize,
      rising: Math.min(number, maxHandSize),
      downAndUp: Math.abs(maxHandSize - number) + 1,
    };
    return {
      label: translate('games.editor.preview.handSize', { count: sizes[sequence] }),
      cell: translate('games.editor.preview.bidCell'),
    };
  });
}

function listCategoryRows({ rows, bonus }: SheetOfKind<'categories'>): PreviewRow[] {
  const previewRows: PreviewRow[] = rows.map((row, index) => ({
    label: getLabelText(row) || translate('games.editor.row.name', { number: index + 1 }),
    cell: row.operation === 'add' ? '+' : '−',
  }));
  if (bonus) {
    previewRows.splice(bonus.rowCount, 0, {
      label: translate('games.editor.preview.bonus', { threshold: formatNumber(bonus.threshold) }),
      cell: formatSignedNumber(bonus.points),
    });
  }
  return previewRows;
}

/** The first rows of the sheet's table, or all of them for `categories`. */
export function listPreviewRows(sheet: ScoreSheet): PreviewRow[] {
  switch (sheet.kind) {
    case 'rounds':
      return ROW_NUMBERS.map((number) => {
        const label = sheet.roundLabels?.[number - 1];
        return {
          label: label ? getLabelText(label) : translate('games.editor.preview.round', { number }),
        };
      });
    case 'turns':
      return ROW_NUMBERS.map((number) => ({
        label: translate('games.editor.preview.turn', { number }),
      }));
    case 'counter':
      return [];
    case 'bids':
      return listHandRows(sheet);
    case 'categories':
      return listCategoryRows(sheet);
  }
}
