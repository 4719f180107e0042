import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { ImportFile } from '../../domain/import/types';
import { translate } from '../../translations/translate';
import { describeSkippedRow } from './importText';
import { TruncatedList } from './TruncatedList';

export function SkippedRowList({ file }: { file: ImportFile }): ReactElement {
  return (
    <TruncatedList
      title={translate('transfer.preview.skipped')}
      items={file.skippedRows}
      renderItem={(row) => (
        <ListRow
          {...describeSkippedRow(row)}
          leading={<Icon name="alert-outline" color="warningText" />}
        />
      )}
    />
  );
}
