import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PaddedCard } from '../../../components/layout';

interface StatsCardProps {
  title?: string;
  caption?: string;
  children: ReactNode;
}

export function StatsCard({ title, caption, children }: StatsCardProps): ReactElement {
  return (
    <PaddedCard>
      {!!title && (
        <View>
          <AppText role="heading" variant="label">
            {title}
          </AppText>
          {!!caption && (
            <AppText variant="small" color="textSecondary">
              {caption}
            </AppText>
          )}
        </View>
      )}
      {children}
    </PaddedCard>
  );
}
