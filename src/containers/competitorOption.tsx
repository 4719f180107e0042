import { AvatarStack } from '../components/Avatar';
import type { Profile } from '../domain/roster/profiles';
import type { PickerOption } from '../modals/PickerSheet';

export function createCompetitorOption({ id, name, members }: Profile): PickerOption<string> {
  return { value: id, label: name, leading: <AvatarStack members={members} maxCount={3} /> };
}
