import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { translate } from '../translations/translate';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { HeaderIconButton } from './IconButton';
import { Fill, Row } from './layout';

const MAX_UNBROKEN_LENGTH = 14;

const Container = styled(Row)<{ $insets: EdgeInsets }>`
  min-height: ${({ $insets }) => $insets.top + 64}px;
  padding: ${({ $insets }) => $insets.top + 10}px ${({ $insets }) => $insets.right + 16}px 10px
    ${({ $insets }) => $insets.left + 16}px;
`;

/** Puts no-break spaces in each short detail, so that "25 min" wraps as a whole. */
function preventDetailBreaks(subtitle: string): string {
  return subtitle
    .split(' · ')
    .map((detail) =>
      detail.length <= MAX_UNBROKEN_LENGTH ? detail.replaceAll(' ', '\u00a0') : detail,
    )
    .join(' · ');
}

export interface HeaderProps {
  /** Empty while the screen's content shows the title itself. */
  title: string;
  subtitle?: string;
  /** Without it, the title is large, as on a tab. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Replaces the black-to-blue gradient. */
  color?: string;
}

export function Header({ title, subtitle, onBack, actions, color }: HeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Container $insets={insets} $gap={12}>
      <GradientFill name={color ? 'shade' : 'header'} backgroundColor={color} />
      {onBack && (
        <HeaderIconButton
          icon="arrow-left"
          accessibilityLabel={translate('common.back')}
          onPress={onBack}
        />
      )}
      <Fill>
        {title !== '' && (
          <AppText
            role="heading"
            variant={onBack ? 'heading' : 'display'}
            color="onColor"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </AppText>
        )}
        {!!subtitle && (
          <AppText
            variant="small"
            color="onColorSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {preventDetailBreaks(subtitle)}
          </AppText>
        )}
      </Fill>
      <Row>{actions}</Row>
    </Container>
  );
}
