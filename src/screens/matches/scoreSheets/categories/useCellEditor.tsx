import { useCallback, useState, type ReactElement } from 'react';
import type { EntryField } from '../../../../domain/match/keypadEntry';
import type { Match } from '../../../../domain/records/match';
import {
  findNextEmptyCell,
  isPlayedInTurns,
  saveCategoryInput,
  type CategoryCell,
  type CategoryInput,
} from '../../../../domain/scoreSheets/categoriesEdits';
import { findRowScore, getCategoriesSettings } from '../../../../domain/scoreSheets/categoriesRows';
import { formatNumber } from '../../../../formatters/format';
import { getLabelText } from '../../../../formatters/gameText';
import { translate } from '../../../../translations/translate';
import type { ScoreActions } from '../../live/useScoreActions';
import type { MatchView } from '../../MatchLoader';
import { CellSheet } from './CellSheet';

interface CellEditor {
  openCell: (rowKey: string, participantKey: string) => void;
  /** `null` while no cell is open. */
  sheet: ReactElement | null;
}

/** Keeps a draft for each cell, so that dismissing the sheet loses no typed entry. */
export function useCellEditor(view: MatchView, actions: ScoreActions): CellEditor {
  const { match, profiles } = view;
  const [target, setTarget] = useState<{ rowKey: string; key: string } | null>(null);
  const [drafts, setDrafts] = useState<Record<string, EntryField | undefined>>({});
  const openCell = useCallback((rowKey: string, key: string) => setTarget({ rowKey, key }), []);

  const row = getCategoriesSettings(match.ruleSnapshot).rows.find(
    ({ key }) => key === target?.rowKey,
  );
  const participant = match.participants.find(({ key }) => key === target?.key);
  if (!row || !participant) return { openCell, sheet: null };

  const cell = { row, key: participant.key };
  const draftKey = `${row.key}:${participant.key}`;
  const isEmpty = !findRowScore(match, row, cell.key);

  function setDraft(draft: EntryField | undefined): void {
    setDrafts({ ...drafts, [draftKey]: draft });
  }

  function getCellMessageValues({ row, key }: CategoryCell): { row: string; name: string } {
    const seat = match.participants.findIndex((other) => other.key === key);
    return { row: getLabelText(row), name: profiles[seat]?.name ?? '' };
  }

  function saveInput(input: CategoryInput | null, nextCell: CategoryCell | null): void {
    const nextText = nextCell && translate('categories.next', getCellMessageValues(nextCell));
    function describeSave(result: string, editedMatch: Match): string {
      const points = formatNumber(findRowScore(editedMatch, cell.row, cell.key)?.points ?? null);
      const values = { ...getCellMessageValues(cell), points, result: nextText ?? result };
      return translate(input ? 'categories.saved' : 'categories.cleared', values);
    }

    const isSaved = actions.saveScores(
      (current, { now }) => saveCategoryInput(current, cell, input, now),
      describeSave,
    );
    if (isSaved) setDraft(undefined);
    setTarget(isSaved && nextCell ? { rowKey: nextCell.row.key, key: nextCell.key } : null);
  }

  const sheet = (
    <CellSheet
      view={view}
      cell={cell}
      participant={participant}
      draft={drafts[draftKey]}
      onChangeDraft={setDraft}
      onSave={(input) => saveInput(input, null)}
      onSaveAndContinue={(input) => saveInput(input, findNextEmptyCell(match, cell))}
      continuesAfterValueKey={isEmpty && !isPlayedInTurns(match)}
      onClose={() => setTarget(null)}
    />
  );
  return { openCell, sheet };
}
