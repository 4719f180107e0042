import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

export const CONTENT_PADDING = { paddingHorizontal: 16, paddingVertical: 12 };

const CONTENT_STYLE = { ...CONTENT_PADDING, flexGrow: 1, gap: 12 };

/** For a `FlashList` that fills a screen. */
export const SCREEN_LIST_PROPS = {
  contentContainerStyle: CONTENT_PADDING,
  // The list renders twice this distance beyond the viewport, most of it ahead of the scroll.
  drawDistance: 80,
  // A search, a filter or a sync replaces the rows, and the list must not scroll to follow one.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;

export function ScrollContent(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      {...props}
    />
  );
}
