// The settings of every kind of score sheet as typed text, so that switching kinds loses nothing.
// A field has the same path as in `scoreSheetSchema`, whose issues are therefore its errors.
import { cleanName } from '../names';
import { omitUndefined } from '../omitUndefined';
import type { Label } from '../records/label';
import { scoreSheetSchema, type BidsSettings, type TurnsSettings } from '../records/scoreSheet';
import type { CategoryRow } from '../scoreSheets/categoriesRows';
import { formatIntegerList, parseInteger, parseIntegerList } from './integerLists';
import type { ScoreSheet } from './templateSheets';

/** `text` is `null` while the label is the message that `key` names. */
export interface LabelForm {
  key: string;
  text: string | null;
}

export interface RowForm extends LabelForm {
  operation: CategoryRow['operation'];
  values: string;
  allowsNegative: boolean;
  isOptional: boolean;
  perItem: { points: string; requiredRowKey: string | null };
}

export interface SheetForm {
  kind: ScoreSheet['kind'];
  /** Separated by commas. `null` keeps `storedRoundLabels`. */
  roundLabels: string | null;
  storedRoundLabels: Label[];
  phaseCount: string;
  moonPoints: string;
  ending: TurnsSettings['ending'];
  openingMinimum: string;
  hasClosingAdjustment: boolean;
  steps: string;
  startingScore: string;
  formula: { kind: BidsSettings['formula']['kind']; nilValue: string; bagPenalty: string };
  hands: { sequence: BidsSettings['hands']['sequence']; maxHandSize: string; deckSize: string };
  rows: RowForm[];
  hasBonus: boolean;
  bonus: { rowCount: string; threshold: string; points: string };
}

export function formatInteger(value: number | null | undefined): string {
  return String(value ?? '');
}

export function createRowForm(row: Partial<CategoryRow> & Label): RowForm {
  return {
    key: row.key,
    text: row.text ?? null,
    operation: row.operation ?? 'add',
    values: formatIntegerList(row.values ?? []),
    allowsNegative: row.allowsNegative ?? false,
    isOptional: row.isOptional ?? false,
    perItem: {
      points: formatInteger(row.perItem?.points),
      requiredRowKey: row.perItem?.requiredRowKey ?? null,
    },
  };
}

const EMPTY_ROWS = ['row1', 'row2'].map((key) => ({ key, text: '' }));

export function createSheetForm(sheet: ScoreSheet): SheetForm {
  const rounds = sheet.kind === 'rounds' ? sheet : undefined;
  const turns = sheet.kind === 'turns' ? sheet : undefined;
  const counter = sheet.kind === 'counter' ? sheet : undefined;
  const bids = sheet.kind === 'bids' ? sheet : undefined;
  const contract = bids?.formula.kind === 'contract' ? bids.formula : undefined;
  const categories = sheet.kind === 'categories' ? sheet : undefined;
  return {
    kind: sheet.kind,
    roundLabels: null,
    storedRoundLabels: rounds?.roundLabels ?? [],
    phaseCount: formatInteger(rounds?.phaseCount),
    moonPoints: formatInteger(rounds?.moonPoints),
    ending: turns?.ending ?? 'immediate',
    openingMinimum: formatInteger(turns?.openingMinimum),
    hasClosingAdjustment: turns?.hasClosingAdjustment ?? false,
    steps: (counter?.steps ?? [1, 2, 5]).join(', '),
    startingScore: formatInteger(counter?.startingScore ?? 0),
    formula: {
      kind: bids?.formula.kind ?? 'exactOrPenalty',
      nilValue: formatInteger(contract?.nilValue ?? 100),
      bagPenalty: formatInteger(contract?.bagPenalty ?? 100),
    },
    hands: {
      sequence: bids?.hands.sequence ?? 'rising',
      maxHandSize: formatInteger(bids?.hands.maxHandSize ?? 10),
      deckSize: formatInteger(bids?.hands.deckSize),
    },
    rows: (categories?.rows ?? EMPTY_ROWS).map(createRowForm),
    hasBonus: categories?.bonus !== undefined,
    bonus: {
      rowCount: formatInteger(categories?.bonus?.rowCount),
      threshold: formatInteger(categories?.bonus?.threshold),
      points: formatInteger(categories?.bonus?.points),
    },
  };
}

function parseRequiredInteger(text: string): number {
  return parseInteger(text) ?? NaN;
}

export function parseLabel({ key, text }: LabelForm): Label {
  return text === null ? { key } : { key, text: cleanName(text) };
}

function parseRoundLabels({ roundLabels, storedRoundLabels }: SheetForm): Label[] | undefined {
  const texts = roundLabels?.split(',').map(cleanName).filter(Boolean);
  const labels =
    texts?.map((text, index) => ({ key: `round${index + 1}`, text })) ?? storedRoundLabels;
  return labels.length > 0 ? labels : undefined;
}

function parseRow(row: RowForm, rows: readonly RowForm[]): CategoryRow {
  const values = parseIntegerList(row.values);
  const points = parseInteger(row.perItem.points);
  const requiredRowKey = rows.find(({ key }) => key === row.perItem.requiredRowKey)?.key;
  const allowsNegative = row.allowsNegative || values.some((value) => value < 0);
  return omitUndefined({
    ...parseLabel(row),
    operation: row.operation,
    values: values.length > 0 ? values : undefined,
    allowsNegative: allowsNegative ? true : undefined,
    isOptional: row.isOptional ? true : undefined,
    perItem: points === undefined ? undefined : omitUndefined({ points, requiredRowKey }),
  });
}

function parseBidsSheet({ formula, hands }: SheetForm): BidsSettings {
  const { kind, nilValue, bagPenalty } = formula;
  return {
    kind: 'bids',
    formula:
      kind === 'contract'
        ? {
            kind,
            nilValue: parseRequiredInteger(nilValue),
            bagPenalty: parseRequiredInteger(bagPenalty),
          }
        : { kind },
    hands: omitUndefined({
      sequence: hands.sequence,
      maxHandSize: parseRequiredInteger(hands.maxHandSize),
      deckSize: parseInteger(hands.deckSize),
    }),
  };
}

function parseCategoriesSheet({ rows, hasBonus, bonus }: SheetForm): ScoreSheet {
  return {
    kind: 'categories',
    rows: rows.map((row) => parseRow(row, rows)),
    ...(hasBonus && {
      bonus: {
        rowCount: parseRequiredInteger(bonus.rowCount),
        threshold: parseRequiredInteger(bonus.threshold),
        points: parseRequiredInteger(bonus.points),
      },
    }),
  };
}

/** Invalid text gives `NaN`. */
export function parseSheetForm(form: SheetForm): ScoreSheet {
  const { kind } = form;
  switch (kind) {
    case 'rounds':
      return omitUndefined({
        kind,
        roundLabels: parseRoundLabels(form),
        phaseCount: parseInteger(form.phaseCount),
        moonPoints: parseInteger(form.moonPoints),
      });
    case 'turns':
      return omitUndefined({
        kind,
        ending: form.ending,
        openingMinimum: parseInteger(form.openingMinimum),
        hasClosingAdjustment: form.hasClosingAdjustment,
      });
    case 'counter':
      return {
        kind,
        steps: parseIntegerList(form.steps),
        startingScore: parseInteger(form.startingScore) ?? 0,
      };
    case 'bids':
      return parseBidsSheet(form);
    case 'categories':
      return parseCategoriesSheet(form);
  }
}

/** Each of these lists is typed into one field. */
const LIST_FIELDS: PropertyKey[] = ['roundLabels', 'steps', 'values'];

/** Returns the error of each invalid field by its path, as a key under `games.validation`. */
export function findSheetErrors(sheet: ScoreSheet): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const { path } of scoreSheetSchema.safeParse(sheet).error?.issues ?? []) {
    const listIndex = path.findIndex((segment) => LIST_FIELDS.includes(segment));
    const fieldPath = (listIndex < 0 ? path : path.slice(0, listIndex + 1)).map(String);
    errors[fieldPath.join('.')] = `sheet.${fieldPath.at(-1)}`;
  }
  if (sheet.kind === 'categories') {
    if ((sheet.bonus?.rowCount ?? 0) > sheet.rows.length)
      errors['bonus.rowCount'] = 'sheet.rowCount';
    if (sheet.rows.every(({ isOptional }) => isOptional))
      errors['rows.0.text'] ??= 'sheet.allOptional';
  }
  return errors;
}
