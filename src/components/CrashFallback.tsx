import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { translate } from '../translations/translate';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { ScrollContent } from './ScrollContent';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <>
      <Header title={translate('common.appName')} />
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          title={translate('common.crash.title')}
          message={translate('common.crash.message')}
        >
          <Button label={translate('common.crash.action')} onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollContent>
    </>
  );
}
