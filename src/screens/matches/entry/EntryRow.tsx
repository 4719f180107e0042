import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { AvatarStack } from '../../../components/Avatar';
import { Fill, Row } from '../../../components/layout';
import { useLocale } from '../../../components/LocaleContext';
import { FieldError } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { evaluateEntry, hasOperator } from '../../../domain/match/keypadEntry';
import type { Profile } from '../../../domain/roster/profiles';
import { formatNumber } from '../../../formatters/format';
import { translate } from '../../../translations/translate';
import { formatExpression } from './entryText';

const MAX_EXPRESSION_TAIL_LENGTH = 20;
const MAX_ENTRY_LENGTH_BESIDE_TOTAL = 5;
// A long product would otherwise push the name out of the row.
const MAX_SHOWN_POINTS = 99_999_999;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

const Container = styled(Touchable)<{ $isSelected: boolean; $hasError: boolean }>`
  padding: 5px 10px;
  border-width: 2px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  border-color: ${({ theme, $isSelected, $hasError }) => ($isSelected ? theme.colors[$hasError ? 'errorText' : 'accent'] : 'transparent')};
  background-color: ${({ theme, $isSelected, $hasError }) => ($isSelected ? theme.colors[$hasError ? 'errorFill' : 'accentTint'] : 'transparent')};
`;

function formatPoints(points: number): string {
  return Math.abs(points) > MAX_SHOWN_POINTS ? '…' : formatNumber(points);
}

/** Keeps the end of a long calculation, which is the part being typed. */
function formatExpressionTail(entry: string): string {
  const expression = formatExpression(entry);
  const isLong = expression.length > MAX_EXPRESSION_TAIL_LENGTH;
  return `${isLong ? '…' : ''}${expression.slice(-MAX_EXPRESSION_TAIL_LENGTH)}`;
}

interface EntryRowProps {
  participantKey: string;
  profile: Profile;
  /** The name as it fits the row, or a line such as "Ben's turn". */
  title: string;
  entry: string;
  /** The participant's total without this score. */
  baseTotal: number;
  /** What the entry adds to the total, which a score sheet may compute from it. */
  points: number;
  error: string | undefined;
  isSelected: boolean;
  onSelect?: (participantKey: string) => void;
}

export const EntryRow = memo(function EntryRow({
  participantKey,
  profile,
  title,
  entry,
  baseTotal,
  points,
  error,
  isSelected,
  onSelect,
}: EntryRowProps): ReactElement {
  useLocale();
  const valueText = entry === '-' ? '−' : formatPoints(evaluateEntry(entry));
  const totalText =
    points === 0
      ? formatNumber(baseTotal)
      : `${formatNumber(baseTotal)} → ${formatPoints(baseTotal + points)}`;
  return (
    <Container
      $isSelected={isSelected}
      $hasError={!!error}
      role="radio"
      aria-checked={isSelected}
      aria-label={translate('matches.entry.rowLabel', { name: profile.name, points: valueText })}
      accessibilityHint={error}
      onPress={() => onSelect?.(participantKey)}
    >
      <Row $gap={10}>
        <AvatarStack members={profile.members} maxCount={2} />
        <Fill>
          <AppText {...TEXT_PROPS} variant="label">
            {title}
          </AppText>
          {/* The calculation shares this line, so that it never shortens the name. */}
          <Row>
            <Fill>
              <AppText {...TEXT_PROPS} variant="small" color="textSecondary">
                {!(hasOperator(entry) && entry.length > MAX_ENTRY_LENGTH_BESIDE_TOTAL) && totalText}
              </AppText>
            </Fill>
            {hasOperator(entry) && (
              <AppText {...TEXT_PROPS} variant="small" color="textSecondary" ellipsizeMode="head">
                {formatExpressionTail(entry)}
              </AppText>
            )}
          </Row>
        </Fill>
        <AppText
          {...TEXT_PROPS}
          variant="display"
          weight={entry ? 'bold' : 'regular'}
          color={entry ? 'textPrimary' : 'textMuted'}
          isNumeric
        >
          {valueText}
        </AppText>
      </Row>
      <FieldError message={error} />
    </Container>
  );
});
