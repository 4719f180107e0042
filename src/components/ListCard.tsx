import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Card, Divider } from './layout';

/** A card with a divider between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

/** One row's part of a card, for virtualized lists that cannot wrap their rows in `ListCard`. */
export const ListCardSegment = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.surface};
  border-color: ${({ theme }) => theme.colors.border};
  border-width: 1px;
  border-top-color: ${({ theme, $isFirst }) => theme.colors[$isFirst ? 'border' : 'divider']};
  border-bottom-width: ${({ $isLast }) => ($isLast ? 1 : 0)}px;
  border-top-left-radius: ${({ theme, $isFirst }) => ($isFirst ? theme.radii.card : 0)}px;
  border-top-right-radius: ${({ theme, $isFirst }) => ($isFirst ? theme.radii.card : 0)}px;
  border-bottom-left-radius: ${({ theme, $isLast }) => ($isLast ? theme.radii.card : 0)}px;
  border-bottom-right-radius: ${({ theme, $isLast }) => ($isLast ? theme.radii.card : 0)}px;
`;
