import { memo, type ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import styled from 'styled-components/native';
import { evaluateEntry, hasOperator } from '../../../domain/match/keypadEntry';
import type { Profile } from '../../../domain/roster/profiles';
import { formatNumber } from '../../../formatters/format';
import { translate } from '../../../translations/translate';
import { AppText } from '../../../components/AppText';
import { AvatarStack } from '../../../components/Avatar';
import { Fill, Row } from '../../../components/layout';
import { FieldError } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';

const MAX_VISIBLE_EXPRESSION_LENGTH = 18;

const Container = styled(Touchable)<{ $isSelected: boolean; $hasError: boolean }>`
  padding: 5px 10px;
  border-width: 2px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  border-color: ${({ theme, $isSelected, $hasError }) => ($isSelected ? theme.colors[$hasError ? 'errorText' : 'accent'] : 'transparent')};
  background-color: ${({ theme, $isSelected, $hasError }) => ($isSelected ? theme.colors[$hasError ? 'errorFill' : 'accentTint'] : 'transparent')};
`;

/** Keeps the end of a long sum, which is the part being typed. */
function formatExpression(entry: string): string {
  const expression = entry
    .replace(/(\d)([+-])/g, '$1 $2 ')
    .replace(/-/g, '−')
    .trim();
  const isLong = expression.length > MAX_VISIBLE_EXPRESSION_LENGTH;
  return `${isLong ? '…' : ''}${expression.slice(-MAX_VISIBLE_EXPRESSION_LENGTH)} =`;
}

interface EntryRowProps {
  seat: number;
  profile: Profile;
  entry: string;
  /** The participant's total without this round. */
  baseTotal: number;
  error: string | undefined;
  isSelected: boolean;
  onSelect: (seat: number) => void;
  onLayout: (seat: number, event: LayoutChangeEvent) => void;
}

export const EntryRow = memo(function EntryRow({
  seat,
  profile,
  entry,
  baseTotal,
  error,
  isSelected,
  onSelect,
  onLayout,
}: EntryRowProps): ReactElement {
  const points = evaluateEntry(entry);
  const pointsText = entry === '-' ? '−' : formatNumber(points);
  const totalText =
    points === 0
      ? formatNumber(baseTotal)
      : `${formatNumber(baseTotal)} → ${formatNumber(baseTotal + points)}`;
  return (
    <Container
      $isSelected={isSelected}
      $hasError={!!error}
      role="radio"
      aria-checked={isSelected}
      aria-label={translate('matches.entry.rowLabel', { name: profile.name, points: pointsText })}
      accessibilityHint={error}
      onPress={() => onSelect(seat)}
      onLayout={(event) => onLayout(seat, event)}
    >
      <Row $gap={10}>
        <AvatarStack members={profile.members} maxCount={2} />
        <Fill>
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {profile.name}
          </AppText>
          <AppText
            variant="small"
            color="textSecondary"
            numberOfLines={1}
            isNumeric
            maxFontSizeMultiplier={1.3}
          >
            {totalText}
          </AppText>
        </Fill>
        {hasOperator(entry) && (
          <AppText size={14} color="textSecondary" numberOfLines={1} allowFontScaling={false}>
            {formatExpression(entry)}
          </AppText>
        )}
        <AppText
          variant="display"
          weight={entry ? 'bold' : 'regular'}
          color={entry ? 'textPrimary' : 'textMuted'}
          isNumeric
          maxFontSizeMultiplier={1.3}
        >
          {pointsText}
        </AppText>
      </Row>
      <FieldError message={error} />
    </Container>
  );
});
