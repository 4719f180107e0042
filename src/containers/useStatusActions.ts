import { useShowToast } from '../components/Toast';
import type { ArchivableCollection, ArchivableRecord } from '../domain/roster/usage';
import type { MenuItem } from '../modals/MenuSheet';
import { useAppDispatch } from '../store/hooks';
import { selectUsage } from '../store/roster/rosterSelectors';
import { updateRecord } from '../store/roster/rosterThunks';
import { translate } from '../translations/translate';
import { useFocusedSelector } from './useFocusedSelector';

const CHANGES_BY_STATUS = {
  archived: { archived: true },
  restored: { archived: false, deleted: false },
  deleted: { deleted: true },
};

/** Returns a function that lists the archive, restore and delete actions that a record allows. */
export function useStatusActions(
  collection: ArchivableCollection,
): (record: ArchivableRecord) => MenuItem[] {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const usageById = useFocusedSelector(selectUsage);

  function changeStatus(record: ArchivableRecord, status: keyof typeof CHANGES_BY_STATUS): void {
    const { id, name, archived, deleted } = record;
    dispatch(updateRecord(collection, id, CHANGES_BY_STATUS[status]));
    showToast({
      message: translate(`roster.status.${status}`, { name }),
      action: {
        label: translate('common.undo'),
        onPress: () => dispatch(updateRecord(collection, id, { archived, deleted })),
      },
    });
  }

  return (record) => {
    const usage = usageById?.get(record.id);
    const archiveAction: MenuItem = record.archived
      ? {
          icon: 'archive-arrow-up-outline',
          label: translate('roster.status.restore'),
          onPress: () => changeStatus(record, 'restored'),
        }
      : {
          icon: 'archive-arrow-down-outline',
          label: translate('roster.status.archive'),
          description: translate(`roster.status.archiveHint.${usage?.referencedBy ?? 'unused'}`),
          onPress: () => changeStatus(record, 'archived'),
        };
    const deleteAction: MenuItem = {
      icon: 'trash-can-outline',
      label: translate('common.delete'),
      isDestructive: true,
      onPress: () => changeStatus(record, 'deleted'),
    };
    const isKnownUnused = usageById !== null && !usage;
    return isKnownUnused ? [archiveAction, deleteAction] : [archiveAction];
  };
}
