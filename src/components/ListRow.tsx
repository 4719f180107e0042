import type { ReactElement, ReactNode } from 'react';
import styled, { css } from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import { AppText } from './AppText';
import { Fill } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

const rowStyle = css`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 10px 14px;
`;
const StaticRow = styled.View`
  ${rowStyle}
`;
const PressableRow = styled(Touchable)`
  ${rowStyle}
`;

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** With `onPress` the row is one control, so this must not hold another. */
  trailing?: ReactNode;
  /** Defaults to the title and the subtitle. */
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Fill>
        <AppText variant="label" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Fill>
      {trailing}
    </>
  );
  if (!onPress) return <StaticRow>{content}</StaticRow>;
  return (
    <PressableRow aria-label={accessibilityLabel} onPress={() => onPress()} {...touchableProps}>
      {content}
    </PressableRow>
  );
}
