import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../components/feedback';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { TONES, type Tone } from '../../components/tones';
import { useAppSelector } from '../../store/hooks';
import { selectPollingProblem } from '../../store/sync/syncSelectors';
import { translate } from '../../translations/translate';
import { SignInBanner } from './SignInBanner';
import { STATUS_ICONS } from './statusIcons';

const BannerRow = styled(Row)<{ $tone: Tone }>`
  justify-content: center;
  padding: 3px 16px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].fill]};
`;

/** One line, because a whole evening can be scored under it. */
export function PollingBanner(): ReactElement | null {
  const problem = useAppSelector(selectPollingProblem);
  useAnnouncement(problem === 'failed' ? translate('sync.polling.failed') : undefined);
  if (problem === null) return null;
  if (problem === 'needsSignIn') return <SignInBanner />;

  const tone = problem === 'offline' ? 'neutral' : 'warning';
  return (
    <BannerRow $tone={tone} $gap={6}>
      <Icon name={STATUS_ICONS[problem]} size={14} color={TONES[tone].text} />
      <AppText variant="caption" color={TONES[tone].text} maxFontSizeMultiplier={1.3}>
        {translate(`sync.polling.${problem}`)}
      </AppText>
    </BannerRow>
  );
}
