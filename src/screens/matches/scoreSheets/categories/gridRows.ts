import { getCountedRounds } from '../../../../domain/records/match';
import {
  computeBonus,
  computeRowPoints,
  findDieFace,
  getCategoriesSettings,
  listCategoryValues,
  type BonusState,
} from '../../../../domain/scoreSheets/categoriesRows';
import { formatNumber, formatSignedNumber } from '../../../../formatters/format';
import { getLabelText } from '../../../../formatters/gameText';
import { translate } from '../../../../translations/translate';
import type { MatchView } from '../../MatchLoader';

/** Plain data, so that a cell renders again only when it differs. */
export interface GridCell {
  participantKey: string;
  /** Absent for an empty cell. */
  text?: string;
  tone?: 'muted' | 'loss' | 'earned' | 'note';
  /** Set on the empty cells of the participant whose turn it is. */
  activeColor?: string;
  accessibilityLabel: string;
}

export interface GridRow {
  /** The category's key, or `null` for a row that is not entered, such as the bonus. */
  rowKey: string | null;
  label: string;
  dieFace?: number | null;
  cells: GridCell[];
}

type CellContent = Pick<GridCell, 'text' | 'tone' | 'activeColor'>;

function describePoints(points: number | null): CellContent {
  if (points === null) return {};
  const text = formatNumber(points);
  if (points > 0) return { text };
  return { text, tone: points < 0 ? 'loss' : 'muted' };
}

function describeBonus(bonus: BonusState | null): CellContent {
  if (bonus?.points) return { text: formatSignedNumber(bonus.points), tone: 'earned' };
  if (!bonus || bonus.isFinal) return describePoints(0);
  return {
    text: translate('categories.toGo', {
      count: bonus.missingPoints,
      points: formatNumber(bonus.missingPoints),
    }),
    tone: 'note',
  };
}

/** The categories in order, with the bonus after its rows, and any starting score first. */
export function listGridRows({ match, profiles }: MatchView, activeSeat?: number): GridRow[] {
  const settings = getCategoriesSettings(match.ruleSnapshot);
  const valuesBySeat = match.participants.map(({ key }) => listCategoryValues(match, key));
  const pointsBySeat = valuesBySeat.map((values) => computeRowPoints(settings, values));

  function createRow(
    rowKey: string | null,
    label: string,
    getContent: (seat: number, key: string) => CellContent,
  ): GridRow {
    const cells = match.participants.map(({ key, seat }) => {
      const content = getContent(seat, key);
      const accessibilityLabel = translate('categories.cell', {
        row: label,
        name: profiles[seat]?.name ?? '',
        points: content.text ?? translate('categories.empty'),
      });
      return { ...content, participantKey: key, accessibilityLabel };
    });
    return { rowKey, label, cells };
  }

  const rows: GridRow[] = settings.rows.map((row, rowIndex) => ({
    ...createRow(row.key, getLabelText(row), (seat) => ({
      ...describePoints(pointsBySeat[seat]?.[rowIndex] ?? null),
      activeColor: seat === activeSeat && !row.isOptional ? profiles[seat]?.color : undefined,
    })),
    dieFace: findDieFace(row),
  }));
  if (settings.bonus) {
    const { threshold, rowCount } = settings.bonus;
    const label = translate('categories.bonusAt', { threshold: formatNumber(threshold) });
    const bonusRow = createRow(null, label, (seat) =>
      describeBonus(computeBonus(settings, valuesBySeat[seat] ?? [])),
    );
    rows.splice(rowCount, 0, bonusRow);
  }
  const startRows = getCountedRounds(match)
    .filter(({ kind }) => kind === 'start')
    .map(({ scores }) =>
      createRow(null, translate('matches.live.kindTitles.start'), (_, key) =>
        describePoints(scores[key]?.points ?? 0),
      ),
    );
  return [...startRows, ...rows];
}
