import type { ReactElement, ReactNode } from 'react';
import { Button } from '../components/Button';
import { HeaderIconButton } from '../components/IconButton';
import { useIsShortWindow } from '../components/useIsShortWindow';
import type { ArchivableCollection } from '../domain/roster/usage';
import { useAppNavigation } from '../navigation/routes';
import { translate } from '../translations/translate';
import { AppScreen } from './AppScreen';

interface CollectionScreenProps {
  title: string;
  collection: ArchivableCollection;
  /** Absent while an empty state shows its own button. */
  addAction?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** The frame of a tab that lists records, with the buttons to add one and to open the archive. */
export function CollectionScreen({
  title,
  collection,
  addAction,
  children,
}: CollectionScreenProps): ReactElement {
  const navigation = useAppNavigation();
  // On a phone in landscape, a footer would leave room for two rows.
  const hasFooter = !useIsShortWindow();
  const addButton = addAction && (
    <Button variant={hasFooter ? 'primary' : 'header'} icon="plus" {...addAction} />
  );
  return (
    <AppScreen
      title={title}
      actions={
        <>
          {!hasFooter && addButton}
          <HeaderIconButton
            icon="archive-outline"
            accessibilityLabel={translate(`players.archive.title.${collection}`)}
            onPress={() => navigation.navigate('Archive', { collection })}
          />
        </>
      }
      footer={hasFooter && addButton}
    >
      {children}
    </AppScreen>
  );
}
