import type { ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../../../components/AppText';
import { AvatarStack } from '../../../../components/Avatar';
import { Icon } from '../../../../components/Icon';
import { Fill, Row } from '../../../../components/layout';
import { FieldError } from '../../../../components/TextField';
import { TONES, type Tone } from '../../../../components/tones';
import { Touchable } from '../../../../components/Touchable';
import type { PlayerProfile } from '../../../../domain/roster/profiles';
import { formatNumber, formatSignedNumber } from '../../../../formatters/format';
import { translate } from '../../../../translations/translate';
import type { HandStep } from './handSelection';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

const STATE_COLORS = {
  selected: { border: 'accent', fill: 'accentTint' },
  invalid: { border: 'errorText', fill: 'errorFill' },
} as const;

const Container = styled(Touchable)<{ $state: keyof typeof STATE_COLORS | undefined }>`
  min-height: 52px;
  justify-content: center;
  padding: 3px 10px;
  border-width: 2px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  border-color: ${({ theme, $state }) => ($state ? theme.colors[STATE_COLORS[$state].border] : 'transparent')};
  background-color: ${({ theme, $state }) => ($state ? theme.colors[STATE_COLORS[$state].fill] : 'transparent')};
`;

const Pill = styled(Row)<{ $tone: Tone }>`
  padding: 3px 8px;
  border-radius: 12px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].fill]};
`;

const Value = styled.View`
  min-width: 32px;
  align-items: flex-end;
`;

export interface HandOutcome {
  points: number;
  isMade: boolean;
}

function OutcomePill({ points, isMade }: HandOutcome): ReactElement {
  const tone = isMade ? 'success' : 'error';
  return (
    <Pill $tone={tone} $gap={3}>
      <Icon name={isMade ? 'check' : 'close'} size={14} color={TONES[tone].text} />
      <AppText {...TEXT_PROPS} variant="small" weight="bold" color={TONES[tone].text} isNumeric>
        {formatSignedNumber(points)}
      </AppText>
    </Pill>
  );
}

interface HandPlayerRowProps {
  step: HandStep;
  name: string;
  /** The name as it fits the row. */
  shortName: string;
  avatar: PlayerProfile | undefined;
  detail: string;
  /** Absent until it is entered. */
  value: string | undefined;
  isSuggested: boolean;
  outcome: HandOutcome | undefined;
  error: string | undefined;
  isSelected: boolean;
  onPress: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function HandPlayerRow({
  step,
  name,
  shortName,
  avatar,
  detail,
  value,
  isSuggested,
  outcome,
  error,
  isSelected,
  onPress,
  onLayout,
}: HandPlayerRowProps): ReactElement {
  const outcomeText =
    outcome &&
    translate(outcome.isMade ? 'bids.made' : 'bids.missed', {
      points: formatSignedNumber(outcome.points),
    });
  const selectedState = error ? 'invalid' : 'selected';
  // A word such as "Blind nil" takes a smaller font than a number.
  const isWord = value !== undefined && !/\d/.test(value);
  const enteredColor = isSuggested ? 'accent' : 'textPrimary';
  return (
    <Container
      $state={isSelected ? selectedState : undefined}
      role="radio"
      aria-checked={isSelected}
      aria-label={translate(`bids.rowLabels.${step}`, {
        name,
        value: value ?? translate('bids.notEntered'),
      })}
      accessibilityHint={error ?? [detail, outcomeText].filter(Boolean).join('. ')}
      onPress={() => onPress()}
      onLayout={onLayout}
    >
      <Row>
        {avatar && <AvatarStack members={[avatar]} />}
        <Fill>
          <AppText {...TEXT_PROPS} variant="label">
            {shortName}
          </AppText>
          <AppText {...TEXT_PROPS} variant="small" color="textSecondary">
            {detail}
          </AppText>
        </Fill>
        {outcome && <OutcomePill {...outcome} />}
        <Value>
          <AppText
            {...TEXT_PROPS}
            variant={isWord ? 'heading' : 'display'}
            color={value === undefined ? 'textMuted' : enteredColor}
            isNumeric
          >
            {value ?? formatNumber(null)}
          </AppText>
        </Value>
      </Row>
      <FieldError message={error} />
    </Container>
  );
}
