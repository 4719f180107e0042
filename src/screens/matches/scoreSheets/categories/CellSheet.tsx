import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { Keypad, type KeypadKey } from '../../../../components/Keypad';
import { Column } from '../../../../components/layout';
import { useIsShortWindow } from '../../../../components/useIsShortWindow';
import {
  applyFieldKey,
  createEntryScore,
  getScoreEntry,
  type EntryField,
} from '../../../../domain/match/keypadEntry';
import type { Match, Participant } from '../../../../domain/records/match';
import { computeCategoryTotal } from '../../../../domain/scoreSheets/categories';
import type { CategoryCell, CategoryInput } from '../../../../domain/scoreSheets/categoriesEdits';
import {
  findDieFace,
  findRowScore,
  getCategoriesSettings,
  isRowUnlocked,
  listCategoryValues,
  validateCategoryValue,
} from '../../../../domain/scoreSheets/categoriesRows';
import { formatNumber } from '../../../../formatters/format';
import { getLabelText } from '../../../../formatters/gameText';
import { Sheet } from '../../../../modals/Sheet';
import { translate } from '../../../../translations/translate';
import { EntryRow } from '../../entry/EntryRow';
import { TitleActions } from '../../entry/TitleActions';
import type { MatchView } from '../../MatchLoader';
import { KeySheetBody } from '../KeySheetBody';
import { useKeyHeight, ValueKeys } from '../ValueKeys';

function describeRow(match: Match, { row, key }: CategoryCell): string | undefined {
  const settings = getCategoriesSettings(match.ruleSnapshot);
  const requiredRow = settings.rows.find((other) => other.key === row.perItem?.requiredRowKey);
  if (requiredRow && !isRowUnlocked(settings, row, listCategoryValues(match, key)))
    return translate('categories.locked', { row: getLabelText(requiredRow) });
  if (row.perItem)
    return translate('categories.perItem', { points: formatNumber(row.perItem.points) });
  return row.operation === 'subtract' ? translate('categories.subtracted') : undefined;
}

/** The participant's category total if the cell held `value`, with its effect on the bonus. */
function computeTotalWithValue(
  match: Match,
  { row, key }: CategoryCell,
  value: number | null,
): number {
  const rules = match.ruleSnapshot;
  const rowIndex = getCategoriesSettings(rules).rows.indexOf(row);
  const values = listCategoryValues(match, key).map((other, index) =>
    index === rowIndex ? value : other,
  );
  return computeCategoryTotal(rules, values);
}

interface CellSheetProps {
  view: MatchView;
  cell: CategoryCell;
  participant: Participant;
  /** The typed entry. Absent until the first key. */
  draft: EntryField | undefined;
  onChangeDraft: (draft: EntryField | undefined) => void;
  /** `null` empties the cell. */
  onSave: (input: CategoryInput | null) => void;
  onSaveAndContinue: (input: CategoryInput | null) => void;
  continuesAfterValueKey: boolean;
  onClose: () => void;
}

/** Offers the row's allowed values, or the keypad if it has no list of them. */
export function CellSheet({
  view,
  cell,
  participant,
  draft,
  onChangeDraft,
  onSave,
  onSaveAndContinue,
  continuesAfterValueKey,
  onClose,
}: CellSheetProps): ReactElement {
  const { match, profiles } = view;
  const { row } = cell;
  const keyHeight = useKeyHeight();
  const isShortWindow = useIsShortWindow();
  const [rejectedEntry, setRejectedEntry] = useState<string | null>(null);

  const score = findRowScore(match, row, cell.key);
  const field = draft ?? { text: getScoreEntry(score), selection: 'all' };
  const entry = field.text;
  const { points: value, expression } = createEntryScore(entry);
  const error = validateCategoryValue(row, value);
  const totalWithoutCell = computeTotalWithValue(match, cell, null);
  const storedPoints =
    computeTotalWithValue(match, cell, score?.value ?? score?.points ?? null) - totalWithoutCell;
  const profile = profiles[participant.seat];
  const note = describeRow(match, cell);
  const dieFace = findDieFace(row);

  function submitEntry(save: CellSheetProps['onSave']): void {
    setRejectedEntry(error ? entry : null);
    if (!error) save({ value, expression });
  }

  function pressKey(key: KeypadKey): void {
    if (key === 'action') submitEntry(onSaveAndContinue);
    else onChangeDraft(applyFieldKey(field, key));
  }

  function discardDraft(): void {
    onChangeDraft(undefined);
    onClose();
  }

  const saveValueKey = continuesAfterValueKey ? onSaveAndContinue : onSave;
  const options = [...new Set(row.values)].filter((option) => !validateCategoryValue(row, option));
  const keys = row.values?.length ? (
    <ValueKeys
      keys={options.map((option) => ({
        label: formatNumber(option),
        caption: dieFace
          ? translate('categories.diceCount', { count: option / dieFace })
          : undefined,
        isSelected: !!score && option === value,
        onPress: () => saveValueKey({ value: option }),
      }))}
    />
  ) : (
    <>
      <Keypad
        keyHeight={keyHeight}
        actionLabel={translate('matches.entry.next')}
        actionAccessibilityLabel={translate('matches.entry.nextLabel')}
        onPressKey={pressKey}
      />
      <Button
        variant="action"
        icon="check"
        isCompact={isShortWindow}
        label={translate('categories.save')}
        onPress={() => submitEntry(onSave)}
      />
    </>
  );
  return (
    <Sheet
      title={getLabelText(row)}
      isScrollable={false}
      onClose={onClose}
      titleAction={
        <TitleActions
          deleteAction={
            score && { label: translate('categories.clear'), onPress: () => onSave(null) }
          }
          onClose={discardDraft}
        />
      }
    >
      <KeySheetBody keys={keys}>
        <ScrollView>
          <Column>
            {profile && (
              <EntryRow
                participantKey={cell.key}
                profile={profile}
                title={profile.name}
                baseTotal={(participant.finalTotal ?? 0) - storedPoints}
                points={computeTotalWithValue(match, cell, value) - totalWithoutCell}
                isSelected
                entry={entry}
                error={
                  error && entry === rejectedEntry
                    ? translate(`categories.errors.${error.kind}`, {
                        limit: formatNumber('limit' in error ? error.limit : null),
                      })
                    : undefined
                }
              />
            )}
            {!!note && (
              <AppText
                variant="small"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {note}
              </AppText>
            )}
          </Column>
        </ScrollView>
      </KeySheetBody>
    </Sheet>
  );
}
