import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../components/feedback';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { RESTORE_STEPS, type RestoreStep } from '../../store/account/backupThunks';
import { translate } from '../../translations/translate';

const Marker = styled.View`
  width: 24px;
  height: 24px;
  align-items: center;
  justify-content: center;
`;

export function RestoreProgress({ currentStep }: { currentStep: RestoreStep }): ReactElement {
  const { colors } = useTheme();
  const currentIndex = RESTORE_STEPS.indexOf(currentStep);
  useAnnouncement(translate(`settings.restore.steps.${currentStep}`));
  return (
    <Column $gap={12}>
      <ProgressBar
        fraction={(currentIndex + 0.5) / RESTORE_STEPS.length}
        accessibilityLabel={translate('settings.restore.progress')}
      />
      {RESTORE_STEPS.map((step, index) => (
        <Row key={step} $gap={12}>
          <Marker>
            {index < currentIndex && <Icon name="check-circle" color="successText" />}
            {index === currentIndex && <ActivityIndicator color={colors.accent} />}
            {index > currentIndex && <Icon name="circle-outline" color="borderStrong" />}
          </Marker>
          <AppText
            variant={index === currentIndex ? 'label' : 'body'}
            color={index === currentIndex ? 'textPrimary' : 'textSecondary'}
          >
            {translate(`settings.restore.steps.${step}`)}
          </AppText>
        </Row>
      ))}
      <AppText variant="small" color="textSecondary">
        {translate(
          currentStep === 'pushing' ? 'settings.restore.canCancel' : 'settings.restore.canClose',
        )}
      </AppText>
    </Column>
  );
}
