import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { EntryRow } from './EntryRow';
import { Keypad } from '../../../components/Keypad';
import { evaluateEntry } from '../../../domain/match/keypadEntry';
import {
  findUnexpectedSum,
  validatePoints,
  type PointsError,
} from '../../../domain/match/roundValidation';
import type { GameRules } from '../../../domain/records/game';
import type { Profile } from '../../../domain/roster/profiles';
import { formatNumber } from '../../../formatters/format';
import { translate } from '../../../translations/translate';
import { Sheet } from '../../../modals/Sheet';
import { useRoundDraft } from './useRoundDraft';
import { useSingleCall } from '../../../modals/useSingleCall';

const MIN_HEIGHT_FOR_TALL_KEYS = 700;
// Keeps part of the previous row in view.
const SCROLL_MARGIN = 28;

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

function describeError(error: PointsError | null | undefined): string | undefined {
  if (!error) return undefined;
  return translate(
    `matches.entry.errors.${error.kind}`,
    'limit' in error ? { limit: formatNumber(error.limit) } : {},
  );
}

interface RoundEntrySheetProps {
  roundNumber: number;
  rules: GameRules;
  profiles: readonly Profile[];
  /** Each seat's total without this round. */
  baseTotals: readonly number[];
  initialEntries: readonly string[];
  initialSeat: number;
  onSave: (points: number[]) => void;
  onDelete?: () => void;
  onCancel: () => void;
  /** The sheet was closed without Cancel, perhaps by accident, so `entries` should be kept. */
  onDismiss: (entries: readonly string[]) => void;
}

export function RoundEntrySheet({
  roundNumber,
  rules,
  profiles,
  baseTotals,
  initialEntries,
  initialSeat,
  onSave,
  onDelete,
  onCancel,
  onDismiss,
}: RoundEntrySheetProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const { entries, selectedSeat, selectSeat, pressKey } = useRoundDraft(
    initialEntries,
    initialSeat,
  );
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [warnedSum, setWarnedSum] = useState<number | null>(null);
  const saveOnce = useSingleCall(onSave);

  const scrollView = useRef<ScrollView>(null);
  const [rowOffsets, setRowOffsets] = useState<Record<number, number>>({});
  const recordRowOffset = useCallback((seat: number, event: LayoutChangeEvent) => {
    const { y } = event.nativeEvent.layout;
    setRowOffsets((offsets) => ({ ...offsets, [seat]: y }));
  }, []);
  const scrollOffset = Math.max(0, (rowOffsets[selectedSeat] ?? 0) - SCROLL_MARGIN);
  useEffect(() => {
    scrollView.current?.scrollTo({ y: scrollOffset });
  }, [scrollOffset, isLandscape]);

  const points = entries.map(evaluateEntry);
  const errors = points.map((value) => validatePoints(rules, value));
  const unexpectedSum = findUnexpectedSum(rules, points);
  const isWarningShown = unexpectedSum !== null && unexpectedSum === warnedSum;

  function submitRound(): void {
    const invalidSeat = errors.findIndex((error) => error !== null);
    setHasTriedToSave(true);
    if (invalidSeat !== -1) selectSeat(invalidSeat);
    else if (unexpectedSum !== null && !isWarningShown) setWarnedSum(unexpectedSum);
    else saveOnce(points);
  }

  const expectedSums = rules.expectedRoundSums
    .map(formatNumber)
    .join(translate('matches.entry.sumSeparator'));
  return (
    <Sheet
      title={translate('matches.roundNumber', { number: roundNumber })}
      isScrollable={false}
      onClose={() => onDismiss(entries)}
      titleAction={
        <Row>
          {onDelete && (
            <IconButton
              icon="trash-can-outline"
              color="errorText"
              accessibilityLabel={translate('matches.entry.delete')}
              onPress={onDelete}
            />
          )}
          <Button variant="link" label={translate('common.cancel')} onPress={onCancel} />
        </Row>
      }
    >
      <Body $isLandscape={isLandscape}>
        <Pane $isLandscape={isLandscape} $canShrink>
          <ScrollView ref={scrollView} role="radiogroup">
            {profiles.map((profile, seat) => (
              <EntryRow
                key={seat}
                seat={seat}
                profile={profile}
                entry={entries[seat] ?? ''}
                baseTotal={baseTotals[seat] ?? 0}
                error={hasTriedToSave ? describeError(errors[seat]) : undefined}
                isSelected={seat === selectedSeat}
                onSelect={selectSeat}
                onLayout={recordRowOffset}
              />
            ))}
          </ScrollView>
          {isWarningShown && (
            <Notice
              tone="warning"
              message={translate('matches.entry.unexpectedSum', {
                sum: formatNumber(unexpectedSum),
                expected: expectedSums,
              })}
            />
          )}
        </Pane>
        <Pane $isLandscape={isLandscape} $canShrink={false}>
          <Keypad keyHeight={height < MIN_HEIGHT_FOR_TALL_KEYS ? 44 : 54} onPressKey={pressKey} />
          <Button
            variant="action"
            icon="check"
            isCompact={isLandscape}
            label={translate(isWarningShown ? 'matches.entry.saveAnyway' : 'matches.entry.save')}
            onPress={submitRound}
          />
        </Pane>
      </Body>
    </Sheet>
  );
}
