import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Keypad } from '../../../components/Keypad';
import { Column, Fill } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { evaluateEntry } from '../../../domain/match/keypadEntry';
import type { Entries } from '../../../domain/match/roundDraft';
import {
  findUnexpectedSum,
  validatePoints,
  type PointsLimits,
} from '../../../domain/match/roundValidation';
import type { Profile } from '../../../domain/roster/profiles';
import { Sheet } from '../../../modals/Sheet';
import { useSingleCall } from '../../../modals/useSingleCall';
import { translate } from '../../../translations/translate';
import { fitNames } from '../scoring/fitNames';
import { EntryList } from './EntryList';
import { EntryRow } from './EntryRow';
import { describePointsError, describeUnexpectedSum } from './entryText';
import { PhaseToggle } from './PhaseToggle';
import { SumShortcuts } from './SumShortcuts';
import { TitleActions } from './TitleActions';
import { useEntries } from './useEntries';

const MIN_HEIGHT_FOR_TALL_KEYS = 700;
const MAX_PANE_WIDTH = 320;
/** What a row holds beside the name: the avatar, the points and the spacing. */
const ROW_DETAIL_WIDTHS = { plain: 170, withPhase: 230 };

const Body = styled.View<{ $isLandscape: boolean }>`
  flex-shrink: 1;
  flex-direction: ${({ $isLandscape }) => ($isLandscape ? 'row' : 'column')};
  gap: 8px;
  padding: 0 16px;
`;

const Pane = styled(Column)<{ $isLandscape: boolean; $canShrink: boolean }>`
  flex-shrink: ${({ $canShrink }) => ($canShrink ? 1 : 0)};
  width: ${({ $isLandscape }) => ($isLandscape ? '50%' : '100%')};
`;

export interface EntrySheetRow {
  key: string;
  profile: Profile;
  /** The participant's total without this score. */
  baseTotal: number;
  /** The phase that the participant is trying to make. */
  phaseNumber?: number;
}

export interface EntrySheetProps {
  title: string;
  hint?: string;
  rows: readonly EntrySheetRow[];
  initialKey?: string;
  /** Absent for new scores: then every row is saved, and a blank one as 0. */
  savedEntries?: Entries;
  getInitialEdits?: () => Entries;
  limits: PointsLimits;
  maxDigitCount?: number;
  expectedSums?: readonly number[];
  moonPoints?: number;
  /** Converts the typed values, by row, to the points that they add. */
  computePoints?: (values: number[]) => number[];
  saveLabel: string;
  deleteAction?: { label: string; onPress: () => void };
  onChange?: (edits: Entries) => void;
  /** Receives only the entries to write. */
  onSave: (entries: Entries) => void;
  onCancel: () => void;
  /** The sheet was closed without Cancel, perhaps by accident. */
  onDismiss?: () => void;
}

/** The keypad, for the scores of one or more participants. */
export function EntrySheet(props: EntrySheetProps): ReactElement {
  const { title, hint, rows, savedEntries, limits, expectedSums = [], deleteAction } = props;
  const { onChange, onCancel, onDismiss = onCancel } = props;
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  const keys = rows.map(({ key }) => key);
  const editor = useEntries({
    keys,
    initialKey: props.initialKey,
    savedEntries: savedEntries ?? {},
    getInitialEdits: props.getInitialEdits ?? (() => ({})),
    maxDigitCount: props.maxDigitCount,
  });
  const { edits, selectedKey, getEntry, selectKey, changeEntries } = editor;
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [warnedSum, setWarnedSum] = useState<number | null>(null);
  const runOnce = useSingleCall((action: () => void) => action());
  const reportEdits = useEffectEvent((currentEdits: Entries) => onChange?.(currentEdits));
  useEffect(() => reportEdits(edits), [edits]);

  const values = keys.map((key) => evaluateEntry(getEntry(key).text));
  const points = props.computePoints?.(values) ?? values;
  const savedKeys = keys.filter(
    (key) => !savedEntries || (edits[key] && !isEqual(edits[key], savedEntries[key])),
  );
  const errors = keys.map((key, index) =>
    savedKeys.includes(key) ? validatePoints(limits, values[index] ?? 0) : null,
  );
  const unexpectedSum = findUnexpectedSum(expectedSums, values);
  const isWarningShown = unexpectedSum !== null && unexpectedSum === warnedSum;

  function submitEntries(): void {
    const invalidKey = keys.find((_, index) => errors[index]);
    const entries = Object.fromEntries(savedKeys.map((key) => [key, getEntry(key)]));
    setHasTriedToSave(true);
    if (invalidKey !== undefined) selectKey(invalidKey);
    else if (unexpectedSum !== null && !isWarningShown) setWarnedSum(unexpectedSum);
    else runOnce(() => props.onSave(entries));
  }

  const detailWidth = ROW_DETAIL_WIDTHS[rows[0]?.phaseNumber ? 'withPhase' : 'plain'];
  const names = fitNames(
    rows.map(({ profile }) => profile),
    (isLandscape ? MAX_PANE_WIDTH : width) - detailWidth,
    15 * Math.min(fontScale, 1.3),
  );

  function renderRow(key: string, index: number): ReactElement | null {
    const row = rows[index];
    const { text, isPhaseMade } = getEntry(key);
    if (!row) return null;
    return (
      <>
        <Fill>
          <EntryRow
            participantKey={key}
            profile={row.profile}
            title={names[index] ?? ''}
            entry={text}
            baseTotal={row.baseTotal}
            points={points[index] ?? 0}
            error={hasTriedToSave ? describePointsError(errors[index] ?? null) : undefined}
            isSelected={key === selectedKey}
            onSelect={selectKey}
          />
        </Fill>
        {row.phaseNumber !== undefined && (
          <PhaseToggle
            name={row.profile.name}
            number={row.phaseNumber}
            isChecked={isPhaseMade}
            onToggle={() => changeEntries([key], () => ({ isPhaseMade: !isPhaseMade }))}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      title={title}
      isScrollable={false}
      onClose={onDismiss}
      titleAction={
        <TitleActions
          deleteAction={
            deleteAction && { ...deleteAction, onPress: () => runOnce(deleteAction.onPress) }
          }
          onClose={onCancel}
        />
      }
    >
      <Body $isLandscape={isLandscape}>
        <Pane $isLandscape={isLandscape} $canShrink>
          {!!hint && (
            <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {hint}
            </AppText>
          )}
          <EntryList keys={keys} selectedKey={selectedKey} renderRow={renderRow} />
          {isWarningShown ? (
            <Notice tone="warning" message={describeUnexpectedSum(unexpectedSum, expectedSums)} />
          ) : (
            <SumShortcuts
              rows={rows}
              editor={editor}
              expectedSum={expectedSums[0]}
              moonPoints={props.moonPoints}
            />
          )}
        </Pane>
        <Pane $isLandscape={isLandscape} $canShrink={false}>
          <Keypad
            keyHeight={height < MIN_HEIGHT_FOR_TALL_KEYS ? 44 : 54}
            actionLabel={rows.length > 1 ? translate('matches.entry.next') : undefined}
            actionAccessibilityLabel={translate('matches.entry.nextLabel')}
            onPressKey={editor.pressKey}
          />
          <Button
            variant="action"
            icon="check"
            isCompact={isLandscape}
            label={isWarningShown ? translate('matches.entry.saveAnyway') : props.saveLabel}
            onPress={submitEntries}
          />
        </Pane>
      </Body>
    </Sheet>
  );
}
