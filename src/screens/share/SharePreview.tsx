import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { View } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Column, Fill, Row } from '../../components/layout';
import { ScrollContent } from '../../components/ScrollContent';
import { useShowToast } from '../../components/Toast';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { AppScreen } from '../../containers/AppScreen';
import { useServices } from '../../containers/ServicesContext';
import { createFileName } from '../../domain/fileNames';
import { translate } from '../../translations/translate';
import { Picture } from './Picture';
import { createShareText, type PictureContent } from './pictureContent';

const Frame = styled.View`
  width: 100%;
  max-width: 400px;
  margin: auto;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.sheet}px;
`;

interface SharePreviewProps {
  title: string;
  content: PictureContent;
  actions?: ReactNode;
}

export function SharePreview({ title, content, actions }: SharePreviewProps): ReactElement {
  const { files, logger } = useServices();
  const showToast = useShowToast();
  const isShort = useIsShortWindow();
  const pictureRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  function runShare(share: () => Promise<void>): void {
    setIsSharing(true);
    share()
      .catch((error: unknown) => {
        logger.error('sharePicture or shareText failed', error);
        const action = { label: translate('common.tryAgain'), onPress: () => runShare(share) };
        showToast({ message: translate('share.failed'), action });
      })
      .finally(() => setIsSharing(false));
  }

  const fileName = createFileName([translate('common.appName'), content.heading], 'png');
  const pictureButton = (
    <Button
      icon="export-variant"
      label={translate('share.sharePicture')}
      isBusy={isSharing}
      onPress={() => runShare(() => files.sharePicture({ viewRef: pictureRef, fileName }))}
    />
  );
  const textButton = (
    <Button
      isCompact={!isShort}
      variant="secondary"
      label={translate('share.shareText')}
      isDisabled={isSharing}
      onPress={() => runShare(() => files.shareText(createShareText(content)))}
    />
  );
  return (
    <AppScreen
      title={title}
      subtitle={content.heading}
      actions={actions}
      footer={
        isShort ? (
          <Row>
            <Fill>{textButton}</Fill>
            <Fill>{pictureButton}</Fill>
          </Row>
        ) : (
          <Column>
            {pictureButton}
            {textButton}
          </Column>
        )
      }
    >
      <ScrollContent>
        <Frame>
          <Picture ref={pictureRef} content={content} />
        </Frame>
      </ScrollContent>
    </AppScreen>
  );
}
