import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { AvatarStack } from '../components/Avatar';
import { Icon } from '../components/Icon';
import { Column, Fill, Row } from '../components/layout';
import { SegmentedControl } from '../components/SegmentedControl';
import { FieldError } from '../components/TextField';
import { Touchable } from '../components/Touchable';
import {
  changeChoiceKind,
  getChosenWinnerSeats,
  pickParticipant,
  type ResultChoice,
  type ResultRequirements,
  type RuleResult,
} from '../domain/match/resultChoice';
import type { Profile } from '../domain/roster/profiles';
import { formatNumber, formatOrdinal } from '../formatters/format';
import { translate } from '../translations/translate';

const ToggleButton = styled(Touchable)<{ $isChecked: boolean }>`
  width: 48px;
  height: 48px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme, $isChecked }) => theme.colors[$isChecked ? 'logo' : 'surfaceMuted']};
`;

interface ButtonProps {
  name: string;
  onPress: () => void;
}

function WinnerButton({
  name,
  isWinner,
  onPress,
}: ButtonProps & { isWinner: boolean }): ReactElement {
  return (
    <ToggleButton
      $isChecked={isWinner}
      role="checkbox"
      aria-checked={isWinner}
      aria-label={translate('matches.record.winner', { name })}
      onPress={onPress}
    >
      <Icon
        name={isWinner ? 'trophy' : 'trophy-outline'}
        color={isWinner ? 'trophy' : 'textMuted'}
      />
    </ToggleButton>
  );
}

function RankButton({ name, rank, onPress }: ButtonProps & { rank: number | null }): ReactElement {
  const label =
    rank !== null
      ? translate('matches.choice.ranked', { name, rank: formatOrdinal(rank) })
      : translate('matches.choice.unranked', { name });
  return (
    <ToggleButton $isChecked={rank !== null} aria-label={label} onPress={onPress}>
      {rank !== null ? (
        <AppText variant="label" color="onColor" maxFontSizeMultiplier={1.2}>
          {formatOrdinal(rank)}
        </AppText>
      ) : (
        <Icon name="podium" color="textMuted" />
      )}
    </ToggleButton>
  );
}

type SegmentKind = Exclude<ResultChoice['kind'], 'single'>;

function listChoiceKinds(
  choice: ResultChoice,
  hasTwoSides: boolean,
  { requiresSingleWinner, requiresOrder }: ResultRequirements,
): SegmentKind[] {
  const kinds: SegmentKind[] = ['rule'];
  if (!requiresSingleWinner) kinds.push('shared');
  if (!hasTwoSides || choice.kind === 'order') kinds.push('order');
  if (!requiresSingleWinner && !requiresOrder) kinds.push('none');
  return kinds;
}

interface ResultEditorProps extends ResultRequirements {
  profiles: readonly Profile[];
  result: RuleResult;
  choice: ResultChoice;
  /** Replaces the seat's total, with a field for example. */
  renderTotal?: (key: string, seat: number) => ReactNode;
  /** Indexed by seat. */
  totalErrors?: readonly (string | undefined)[];
  onChange: (choice: ResultChoice) => void;
}

/** Chooses a winner, several, none, or a finishing order. */
export function ResultEditor({
  profiles,
  result,
  choice,
  renderTotal,
  totalErrors,
  onChange,
  ...requirements
}: ResultEditorProps): ReactElement {
  const winnerSeats = getChosenWinnerSeats(choice, result);
  const hasTwoSides = profiles.length === 2;
  const kinds = listChoiceKinds(choice, hasTwoSides, requirements);
  const winnerHintKey = choice.kind === 'shared' && !hasTwoSides ? 'pickWinners' : 'pickWinner';

  return (
    <Column>
      {kinds.length > 1 && (
        <SegmentedControl
          options={kinds.map((kind) => ({
            value: kind,
            label: translate(`matches.choice.${kind === 'shared' && hasTwoSides ? 'draw' : kind}`),
          }))}
          value={choice.kind === 'single' ? 'rule' : choice.kind}
          onChange={(kind) => onChange(changeChoiceKind(choice, kind, result))}
        />
      )}
      <AppText variant="small" color="textSecondary">
        {translate(`matches.choice.${choice.kind === 'order' ? 'pickOrder' : winnerHintKey}`)}
      </AppText>
      {profiles.map(({ name, members }, seat) => {
        const key = result.keys[seat] ?? '';
        const rank =
          choice.kind === 'order' && choice.keys.includes(key)
            ? choice.keys.indexOf(key) + 1
            : null;
        const pickSeat = (): void => onChange(pickParticipant(choice, key, result));
        return (
          <Column key={key} $gap={4}>
            <Row>
              <AvatarStack members={members} size={28} maxCount={2} />
              <Fill>
                <AppText variant="label" numberOfLines={3} maxFontSizeMultiplier={1.3}>
                  {name}
                </AppText>
              </Fill>
              {renderTotal?.(key, seat) ?? (
                <AppText variant="heading" isNumeric maxFontSizeMultiplier={1.3}>
                  {formatNumber(result.totals[seat] ?? null)}
                </AppText>
              )}
              {choice.kind === 'order' ? (
                <RankButton name={name} rank={rank} onPress={pickSeat} />
              ) : (
                <WinnerButton
                  name={name}
                  isWinner={winnerSeats.includes(seat)}
                  onPress={pickSeat}
                />
              )}
            </Row>
            <FieldError message={totalErrors?.[seat]} />
          </Column>
        );
      })}
    </Column>
  );
}
