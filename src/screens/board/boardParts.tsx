import { createContext, use, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';

// The sizes in this directory are those for a display of this size, on its long and its short side.
const LONG_SIDE = 1180;
const SHORT_SIDE = 640;
const MIN_SCALE = 0.62;
const MIN_FONT_SIZE = 12;

/** The board grows with the display, so a television shows the same rows as a tablet, larger. */
export function getBoardScale(width: number, height: number): number {
  const scale = Math.min(Math.max(width, height) / LONG_SIDE, Math.min(width, height) / SHORT_SIDE);
  return Math.max(MIN_SCALE, scale);
}

export const BoardScaleContext = createContext(1);

export function useBoardScale(): number {
  return use(BoardScaleContext);
}

/** Ignores the system's font scale, because the board's rows are fitted to the display. */
export function BoardText({
  size,
  ...props
}: ComponentProps<typeof AppText> & { size: number }): ReactElement {
  const scale = useBoardScale();
  return (
    <AppText
      size={Math.max(MIN_FONT_SIZE, Math.round(size * scale))}
      color="onColor"
      weight="semibold"
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
    />
  );
}

const PanelFrame = styled.View`
  border-radius: ${({ theme }) => theme.radii.card + 4}px;
  overflow: hidden;
`;

const PanelFill = styled.View`
  background-color: ${({ theme }) => theme.colors.onColorFill};
  opacity: 0.55;
`;

export function BoardPanel({ children, ...viewProps }: ViewProps): ReactElement {
  return (
    <PanelFrame {...viewProps}>
      <PanelFill style={StyleSheet.absoluteFill} />
      {children}
    </PanelFrame>
  );
}
