import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from './AppText';
import { useAnnouncement } from './feedback';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

const MAX_INLINE_FONT_SCALE = 1.3;

const Container = styled(Row)<{ $tone: Tone; $isBanner: boolean }>`
  padding: 0 ${({ $isBanner }) => ($isBanner ? 16 : 12)}px;
  border-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].border]};
  border-width: ${({ $isBanner }) => ($isBanner ? 0 : 1)}px;
  border-bottom-width: 1px;
  border-radius: ${({ theme, $isBanner }) => ($isBanner ? 0 : theme.radii.tile)}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].fill]};
`;

const Message = styled.View`
  flex: 1;
  padding: 10px 0;
`;

const Action = styled(Touchable)`
  min-width: ${({ theme }) => theme.minTargetSize}px;
  min-height: ${({ theme }) => theme.minTargetSize}px;
  align-items: flex-end;
  justify-content: center;
`;

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Spans the screen, under the header. */
  isBanner?: boolean;
}

export function Notice({
  tone,
  message,
  icon,
  action,
  isBanner = false,
}: NoticeProps): ReactElement {
  const textProps = {
    size: 14,
    color: TONES[tone].text,
    maxFontSizeMultiplier: isBanner ? MAX_INLINE_FONT_SCALE : 2,
  };
  useAnnouncement(tone === 'info' || tone === 'neutral' ? undefined : message);
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE && !isBanner;
  const actionButton = action && (
    <Action aria-label={action.label} onPress={() => action.onPress()}>
      <AppText {...textProps} weight="bold">
        {action.label}
      </AppText>
    </Action>
  );
  return (
    <Container $tone={tone} $isBanner={isBanner}>
      <Icon name={icon ?? TONES[tone].icon} size={20} color={TONES[tone].text} />
      <Message>
        <AppText {...textProps} role={tone === 'error' ? 'alert' : undefined}>
          {message}
        </AppText>
        {isStacked && actionButton}
      </Message>
      {!isStacked && actionButton}
    </Container>
  );
}
