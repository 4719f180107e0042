import { type ReactElement } from 'react';
import { AvatarStack } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import type { EntrantSlot } from '../../../domain/championship/entrants';
import { getProfile } from '../../../domain/roster/profiles';
import type { Roster } from '../../../domain/roster/roster';
import { getEntrantName } from '../../../formatters/championshipText';
import { joinDetails } from '../../../formatters/format';
import { translate } from '../../../translations/translate';

interface EntrantRowProps {
  slot: EntrantSlot;
  roster: Roster;
  onPress: () => void;
}

export function EntrantRow({ slot, roster, onPress }: EntrantRowProps): ReactElement {
  const { name, members } = getProfile(roster, slot.holderId);
  const withdrawnLabel = slot.isWithdrawn && translate('championships.entrants.withdrawn');
  const subtitle = joinDetails(
    slot.isLate && translate('championships.entrants.late'),
    slot.replacedId &&
      translate('championships.entrants.replaced', {
        name: getEntrantName(roster, slot.replacedId),
      }),
  );
  return (
    <ListRow
      title={name}
      titleColor={slot.isWithdrawn ? 'textSecondary' : undefined}
      subtitle={subtitle}
      accessibilityLabel={[name, subtitle, withdrawnLabel].filter(Boolean).join(', ')}
      leading={<AvatarStack members={members} maxCount={2} />}
      trailing={
        <>
          {withdrawnLabel && <Badge tone="neutral" label={withdrawnLabel} />}
          <Icon name="dots-vertical" color="textMuted" />
        </>
      }
      onPress={onPress}
    />
  );
}
