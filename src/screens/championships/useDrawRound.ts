import { useState } from 'react';
import { playSuccessHaptic } from '../../components/feedback';
import { useShowToast } from '../../components/Toast';
import { useServices } from '../../containers/ServicesContext';
import { drawRound } from '../../store/championships/championshipThunks';
import { useAppDispatch } from '../../store/hooks';
import { translate } from '../../translations/translate';

export function useDrawRound(championshipId: string): {
  isDrawing: boolean;
  startDraw: (roundNumber: number) => void;
} {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { logger } = useServices();
  const [isDrawing, setIsDrawing] = useState(false);

  function startDraw(roundNumber: number): void {
    setIsDrawing(true);
    void dispatch(drawRound(championshipId, roundNumber))
      .then(playSuccessHaptic, (error: unknown) => {
        logger.error(`drawRound failed for roundNumber ${roundNumber}`, error);
        showToast({ message: translate('championships.draw.failed') });
      })
      .finally(() => setIsDrawing(false));
  }

  return { isDrawing, startDraw };
}
