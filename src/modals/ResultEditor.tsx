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

const Mark = styled(Touchable)<{ $isChecked: boolean }>`
  width: 48px;
  height: 48px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme, $isChecked }) => theme.colors[$isChecked ? 'logo' : 'surfaceMuted']};
`;

interface MarkProps {
  name: string;
  onPress: () => void;
}

function WinnerMark({ name, isWinner, onPress }: MarkProps & { isWinner: boolean }): ReactElement {
  return (
    <Mark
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
    </Mark>
  );
}

/** `rank` is 0 for a participant who has none yet. */
function RankMark({ name, rank, onPress }: MarkProps & { rank: number }): ReactElement {
  const label =
    rank > 0
      ? translate('matches.choice.ranked', { name, rank: formatOrdinal(rank) })
      : translate('matches.choice.unranked', { name });
  return (
    <Mark $isChecked={rank > 0} aria-label={label} onPress={onPress}>
      {rank > 0 ? (
        <AppText variant="label" color="onColor" maxFontSizeMultiplier={1.2}>
          {formatOrdinal(rank)}
        </AppText>
      ) : (
        <Icon name="podium" color="textMuted" />
      )}
    </Mark>
  );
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
  requiresSingleWinner = false,
  requiresOrder = false,
  renderTotal,
  totalErrors,
  onChange,
}: ResultEditorProps): ReactElement {
  const winnerSeats = getChosenWinnerSeats(choice, result);
  const isDuel = profiles.length === 2;
  const kinds = (['rule', 'shared', 'order', 'none'] as const).filter(
    (kind) =>
      ({
        rule: true,
        shared: !requiresSingleWinner,
        order: !isDuel || choice.kind === 'order',
        none: !requiresSingleWinner && !requiresOrder,
      })[kind],
  );
  const winnerHint = choice.kind === 'shared' && !isDuel ? 'pickWinners' : 'pickWinner';

  return (
    <Column>
      {kinds.length > 1 && (
        <SegmentedControl
          options={kinds.map((kind) => ({
            value: kind,
            label: translate(`matches.choice.${kind === 'shared' && isDuel ? 'draw' : kind}`),
          }))}
          value={choice.kind === 'single' ? 'rule' : choice.kind}
          onChange={(kind) => onChange(changeChoiceKind(choice, kind, result))}
        />
      )}
      <AppText variant="small" color="textSecondary">
        {translate(`matches.choice.${choice.kind === 'order' ? 'pickOrder' : winnerHint}`)}
      </AppText>
      {profiles.map(({ name, members }, seat) => {
        const key = result.keys[seat] ?? '';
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
                <RankMark name={name} rank={choice.keys.indexOf(key) + 1} onPress={pickSeat} />
              ) : (
                <WinnerMark name={name} isWinner={winnerSeats.includes(seat)} onPress={pickSeat} />
              )}
            </Row>
            <FieldError message={totalErrors?.[seat]} />
          </Column>
        );
      })}
    </Column>
  );
}
