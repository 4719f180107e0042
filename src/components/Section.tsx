import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Fill, Row } from './layout';

const HeaderRow = styled(Row)`
  min-height: 36px;
`;

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <HeaderRow>
      <Fill>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      </Fill>
      {action && <Button variant="link" {...action} />}
    </HeaderRow>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <Column $gap={0}>
      <SectionHeader {...headerProps} />
      <Column>{children}</Column>
    </Column>
  );
}
