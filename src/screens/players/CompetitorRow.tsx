import type { ComponentProps, ReactElement } from 'react';
import { AvatarStack } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import type { Profile } from '../../domain/roster/profiles';
import { describeMembers } from '../../formatters/profileText';

interface CompetitorRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'role' | 'aria-checked' | 'trailing' | 'onPress'
> {
  profile: Profile;
  usageText: string;
}

/** A player or a team. A team also lists its members, unless its name already does. */
export function CompetitorRow({
  profile,
  usageText,
  ...rowProps
}: CompetitorRowProps): ReactElement {
  const { name, members } = profile;
  const lines = [describeMembers(profile), usageText].filter(Boolean);
  return (
    <ListRow
      title={name}
      subtitle={lines.join('\n')}
      accessibilityLabel={[name, ...lines].join(', ')}
      leading={<AvatarStack members={members} size={members.length > 1 ? 28 : 38} maxCount={2} />}
      {...rowProps}
    />
  );
}
