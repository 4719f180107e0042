import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../components/EmptyState';
import { translate } from '../translations/translate';

interface NoSearchResultsProps {
  searchText: string;
  message?: string;
  children?: ReactNode;
}

export function NoSearchResults({ searchText, ...props }: NoSearchResultsProps): ReactElement {
  return (
    <EmptyState
      icon="magnify"
      title={translate('common.noSearchResults', { searchText: searchText.trim() })}
      {...props}
    />
  );
}
