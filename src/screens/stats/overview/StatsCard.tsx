import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Fill, PaddedCard, Row } from '../../../components/layout';

interface StatsCardProps {
  title?: string;
  caption?: string;
  /** Shown beside the title. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function StatsCard({ title, caption, trailing, children }: StatsCardProps): ReactElement {
  return (
    <PaddedCard>
      {!!title && (
        <Row>
          <Fill>
            <AppText role="heading" variant="label">
              {title}
            </AppText>
            {!!caption && (
              <AppText variant="small" color="textSecondary">
                {caption}
              </AppText>
            )}
          </Fill>
          {trailing}
        </Row>
      )}
      {children}
    </PaddedCard>
  );
}
