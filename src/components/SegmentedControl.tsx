import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const Track = styled.View`
  flex-direction: row;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

const Segment = styled(Touchable)`
  flex: 1;
  min-height: ${({ theme }) => theme.minTargetSize}px;
  padding: 2px;
`;

const Thumb = styled.View<{ $isSelected: boolean }>`
  flex-grow: 1;
  justify-content: center;
  padding: 4px;
  border-radius: ${({ theme }) => theme.radii.tile}px;
  border: 1px solid
    ${({ theme, $isSelected }) => ($isSelected ? theme.colors.border : 'transparent')};
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.surfaceRaised : 'transparent')};
`;

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Track role="radiogroup">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            <Thumb $isSelected={isSelected}>
              <AppText
                variant="label"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.2}
              >
                {option.label}
              </AppText>
            </Thumb>
          </Segment>
        );
      })}
    </Track>
  );
}
