import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Fill, Row, WrappingRow } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import type { BackupSummary } from '../../domain/backup/schemas';
import { formatDateTime } from '../../formatters/format';
import { translate } from '../../translations/translate';
import { formatRecordCounts, formatBackupSize } from './backupText';

const Container = styled(Row)`
  padding: 12px 14px;
`;

const Details = styled(Fill)`
  gap: 2px;
`;

interface BackupRowProps {
  backup: BackupSummary;
  onPress?: () => void;
}

export function BackupRow({ backup, onPress }: BackupRowProps): ReactElement {
  const isPreRestore = backup.kind === 'pre_restore';
  const kindLabel = isPreRestore ? translate('settings.backups.preRestore') : null;
  const date = formatDateTime(backup.createdAt);
  const contents = formatRecordCounts(backup.recordCounts);
  const size = formatBackupSize(backup.sizeBytes);

  const row = (
    <Container $gap={12}>
      <IconTile name={isPreRestore ? 'history' : 'cloud-check-outline'} />
      <Details>
        <WrappingRow $gap={6}>
          <AppText variant="label">{date}</AppText>
          {kindLabel !== null && <Badge label={kindLabel} />}
        </WrappingRow>
        <AppText variant="small" color="textSecondary">
          {contents}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {size}
        </AppText>
      </Details>
      {onPress && <Icon name="chevron-right" />}
    </Container>
  );
  if (!onPress) return row;
  const label = [date, kindLabel, contents, size].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      {row}
    </Touchable>
  );
}
