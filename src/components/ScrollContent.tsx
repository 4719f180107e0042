import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** The padding of a screen's content. Virtualized lists use it as their `contentContainerStyle`. */
export const CONTENT_PADDING = { paddingHorizontal: 16, paddingVertical: 12 };

const CONTENT_STYLE = { ...CONTENT_PADDING, flexGrow: 1, gap: 12 };

export function ScrollContent(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      {...props}
    />
  );
}
