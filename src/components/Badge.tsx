import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from './AppText';
import { TONES, type Tone } from './tones';

const Container = styled.View<{ $tone: Tone }>`
  padding: 4px 10px;
  border-radius: 16px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].fill]};
`;

export function Badge({ label, tone = 'info' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <Container $tone={tone}>
      <AppText
        variant="caption"
        weight="semibold"
        color={TONES[tone].text}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Container>
  );
}
