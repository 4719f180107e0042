import type { ReactElement } from 'react';
import { useScoreActions } from '../../live/useScoreActions';
import type { ScoreSheetDetailProps } from '../types';
import { CategoryGrid } from './CategoryGrid';
import { useCellEditor } from './useCellEditor';

export function CategoriesDetail({ view, isEditable }: ScoreSheetDetailProps): ReactElement {
  const editor = useCellEditor(view, useScoreActions(view));
  return (
    <>
      <CategoryGrid view={view} onPressCell={isEditable ? editor.openCell : undefined} />
      {editor.sheet}
    </>
  );
}
