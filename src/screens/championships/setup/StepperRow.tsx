import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { announceMessage } from '../../../components/feedback';
import { IconButton } from '../../../components/IconButton';
import { Fill, Row } from '../../../components/layout';
import type { IntegerRange } from '../../../domain/championship/setup';
import { formatNumber } from '../../../formatters/format';
import { translate } from '../../../translations/translate';

export const ControlRow = styled(Row)`
  min-height: 56px;
  padding: 6px 8px 6px 14px;
`;

const Stepper = styled(Row)`
  border-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

const Value = styled(AppText)`
  min-width: 26px;
`;

interface StepperRowProps {
  label: string;
  value: number;
  range: IntegerRange;
  onChange: (value: number) => void;
}

export function StepperRow({ label, value, range, onChange }: StepperRowProps): ReactElement {
  function changeValue(nextValue: number): void {
    onChange(nextValue);
    announceMessage(`${label}, ${formatNumber(nextValue)}`);
  }

  return (
    <ControlRow>
      <Fill>
        <AppText variant="label">{label}</AppText>
      </Fill>
      <Stepper $gap={0}>
        <IconButton
          icon="minus"
          color="accent"
          accessibilityLabel={translate('championships.form.decrease', { label })}
          isDisabled={value <= range.minimum}
          onPress={() => changeValue(value - 1)}
        />
        <Value variant="heading" align="center" isNumeric>
          {formatNumber(value)}
        </Value>
        <IconButton
          icon="plus"
          color="accent"
          accessibilityLabel={translate('championships.form.increase', { label })}
          isDisabled={value >= range.maximum}
          onPress={() => changeValue(value + 1)}
        />
      </Stepper>
    </ControlRow>
  );
}
