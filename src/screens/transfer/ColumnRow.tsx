import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { TONES, type Tone } from '../../components/tones';
import type { ColumnRole, SheetColumn } from '../../domain/import/types';
import { translate } from '../../translations/translate';
import { describeSamples, shortenHeader } from './importText';

export const ROLE_ICONS: Record<ColumnRole, IconName> = {
  playerScores: 'account-outline',
  seatName: 'account-multiple-outline',
  seatScore: 'numeric',
  seatWin: 'check-circle-outline',
  winner: 'trophy-outline',
  rank: 'podium',
  team: 'account-group-outline',
  date: 'calendar-outline',
  time: 'clock-outline',
  game: 'dice-multiple-outline',
  match: 'pound',
  round: 'repeat',
  notes: 'note-text-outline',
  ignored: 'eye-off-outline',
};

const RolePill = styled(Row)<{ $tone: Tone }>`
  max-width: 55%;
  padding: 6px 6px 6px 10px;
  border-radius: 16px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].fill]};
`;

const RoleLabel = styled.View`
  flex-shrink: 1;
`;

export function ColumnRow({
  column,
  onPress,
}: {
  column: SheetColumn;
  onPress: () => void;
}): ReactElement {
  const header = shortenHeader(column);
  const samples = describeSamples(column);
  const role = translate(`transfer.columns.roles.${column.role}.title`);
  const tone = column.role === 'ignored' ? 'neutral' : 'info';
  const color = TONES[tone].text;
  return (
    <ListRow
      title={header}
      titleColor={column.role === 'ignored' ? 'textSecondary' : 'textPrimary'}
      subtitle={samples}
      accessibilityLabel={translate('transfer.columns.label', { header, role, samples })}
      trailing={
        <RolePill $tone={tone} $gap={4}>
          <Icon name={ROLE_ICONS[column.role]} size={16} color={color} />
          <RoleLabel>
            <AppText variant="small" weight="semibold" color={color} maxFontSizeMultiplier={1.4}>
              {role}
            </AppText>
          </RoleLabel>
          <Icon name="chevron-down" size={16} color={color} />
        </RolePill>
      }
      onPress={onPress}
    />
  );
}
