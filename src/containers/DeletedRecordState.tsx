import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ScrollContent } from '../components/ScrollContent';
import { useAppNavigation } from '../navigation/routes';
import { translate } from '../translations/translate';

/** Replaces a screen's content when its match or championship was deleted while it was open. */
export function DeletedRecordState(props: { title: string; message: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScrollContent>
      <EmptyState icon="trash-can-outline" {...props}>
        <Button
          label={translate('championships.missing.back')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Matches' })}
        />
      </EmptyState>
    </ScrollContent>
  );
}
