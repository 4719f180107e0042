import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Column } from '../../../components/layout';

const Body = styled.View<{ $isLandscape: boolean }>`
  flex-shrink: 1;
  flex-direction: ${({ $isLandscape }) => ($isLandscape ? 'row' : 'column')};
  gap: ${({ $isLandscape }) => ($isLandscape ? 12 : 8)}px;
  padding: 0 16px;
`;

const Pane = styled(Column)<{ $isLandscape: boolean; $canShrink: boolean }>`
  flex-shrink: ${({ $canShrink, $isLandscape }) => ($canShrink || $isLandscape ? 1 : 0)};
  width: ${({ $isLandscape }) => ($isLandscape ? '50%' : '100%')};
`;

interface KeySheetBodyProps {
  /** Says what is being entered. It shrinks when space is short. */
  children: ReactNode;
  keys: ReactNode;
}

/** The content of an entry sheet: its keys go below the rest, or beside it in landscape. */
export function KeySheetBody({ children, keys }: KeySheetBodyProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <Body $isLandscape={isLandscape}>
      <Pane $isLandscape={isLandscape} $canShrink>
        {children}
      </Pane>
      <Pane $isLandscape={isLandscape} $canShrink={false}>
        {keys}
      </Pane>
    </Body>
  );
}
