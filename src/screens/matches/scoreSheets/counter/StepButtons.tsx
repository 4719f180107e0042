import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { WrappingRow } from '../../../../components/layout';
import { Touchable } from '../../../../components/Touchable';
import { formatNumber, formatSignedNumber } from '../../../../formatters/format';
import { translate } from '../../../../translations/translate';
import { STEP_GAP } from './counterLayout';

const MAX_FONT_SIZE = 20;
/** The width of a bold digit, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.68;

const Step = styled(Touchable)<{ $width: number; $height: number; $isPrimary: boolean }>`
  flex-grow: 1;
  width: ${({ $width }) => $width}px;
  height: ${({ $height }) => $height}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.card}px;
  border: 1px solid
    ${({ theme, $isPrimary }) => ($isPrimary ? theme.colors.onColorBorder : 'transparent')};
  background-color: ${({ theme, $isPrimary }) => theme.colors[$isPrimary ? 'onColorFill' : 'onColorShade']};
`;

interface StepButtonsProps {
  name: string;
  /** The first is negative, for the subtract button. */
  steps: readonly number[];
  canSubtract: boolean;
  width: number;
  height: number;
  onPressStep: (points: number) => void;
  onPressKeypad: () => void;
}

export function StepButtons({
  name,
  steps,
  canSubtract,
  width,
  height,
  onPressStep,
  onPressKeypad,
}: StepButtonsProps): ReactElement {
  const labels = steps.map(formatSignedNumber);
  const longestLength = Math.max(...labels.map((label) => label.length));
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    Math.floor((width - 4) / (longestLength * DIGIT_WIDTH_RATIO)),
  );
  return (
    <WrappingRow $gap={STEP_GAP}>
      {steps.map((points, index) => (
        <Step
          key={index}
          $width={width}
          $height={height}
          $isPrimary={points > 0}
          disabled={points < 0 && !canSubtract}
          aria-label={translate(points > 0 ? 'matches.counter.add' : 'matches.counter.subtract', {
            name,
            points: formatNumber(Math.abs(points)),
          })}
          onPress={() => onPressStep(points)}
        >
          <AppText size={fontSize} weight="bold" color="onColor" isNumeric allowFontScaling={false}>
            {labels[index]}
          </AppText>
        </Step>
      ))}
      <Step
        $width={width}
        $height={height}
        $isPrimary={false}
        aria-label={translate('matches.counter.otherAmount', { name })}
        onPress={() => onPressKeypad()}
      >
        <Icon name="dialpad" size={22} color="onColor" />
      </Step>
    </WrappingRow>
  );
}
