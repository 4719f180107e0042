import { translate } from '../translations/translate';

export const MODE_OPTIONS = [
  { value: 'individual', label: translate('matches.new.individual') },
  { value: 'teams', label: translate('matches.new.teams') },
] as const;
