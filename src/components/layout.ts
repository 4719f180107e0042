import styled from 'styled-components/native';

export const Row = styled.View<{ $gap?: number }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = 8 }) => $gap}px;
`;

export const WrappingRow = styled(Row)`
  flex-wrap: wrap;
`;

export const Column = styled.View<{ $gap?: number }>`
  gap: ${({ $gap = 8 }) => $gap}px;
`;

/** Takes the remaining space of its row or column. */
export const Fill = styled.View`
  flex: 1;
  min-width: 0;
`;

export const Card = styled.View`
  background-color: ${({ theme }) => theme.colors.surface};
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${({ theme }) => theme.radii.card}px;
  overflow: hidden;
`;

export const PaddedCard = styled(Card)`
  padding: 16px;
  gap: 12px;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

export const ColorDot = styled.View<{ $color: string }>`
  width: 8px;
  height: 8px;
  border-radius: 4px;
  background-color: ${({ $color }) => $color};
`;
