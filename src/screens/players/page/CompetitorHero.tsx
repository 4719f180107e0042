import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { AvatarStack } from '../../../components/Avatar';
import { GradientFill } from '../../../components/GradientFill';
import { Fill, Row, WrappingRow } from '../../../components/layout';
import type { Profile } from '../../../domain/roster/profiles';

const MAX_LARGE_NAME_LENGTH = 16;

const Content = styled.View`
  gap: 16px;
  width: 100%;
  max-width: ${({ theme }) => theme.maxContentWidth}px;
  align-self: center;
  padding: 0 ${({ theme }) => theme.gutter}px 16px;
`;

const Metric = styled.View`
  flex-grow: 1;
  align-items: center;
`;

export interface HeroMetric {
  label: string;
  value: string;
}

interface CompetitorHeroProps {
  profile: Profile;
  subtitle: string;
  metrics: readonly HeroMetric[];
}

/** Continues the header's gradient, which has the same color. */
export function CompetitorHero({ profile, subtitle, metrics }: CompetitorHeroProps): ReactElement {
  const { name, color, members } = profile;
  return (
    <View>
      <GradientFill name="shade" backgroundColor={color} />
      <Content>
        <Row $gap={14}>
          <AvatarStack
            members={members}
            size={members.length > 1 ? 48 : 68}
            maxCount={2}
            isOnColor
          />
          <Fill>
            <AppText
              role="heading"
              variant={name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'display'}
              color="onColor"
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </AppText>
            {subtitle !== '' && (
              <AppText variant="small" color="onColor" maxFontSizeMultiplier={1.5}>
                {subtitle}
              </AppText>
            )}
          </Fill>
        </Row>
        {metrics.length > 0 && (
          <WrappingRow>
            {metrics.map(({ label, value }) => (
              <Metric key={label} accessible aria-label={`${label}: ${value}`}>
                <AppText variant="display" color="onColor" isNumeric maxFontSizeMultiplier={1.2}>
                  {value}
                </AppText>
                <AppText variant="small" color="onColor" maxFontSizeMultiplier={1.3}>
                  {label}
                </AppText>
              </Metric>
            ))}
          </WrappingRow>
        )}
      </Content>
    </View>
  );
}
