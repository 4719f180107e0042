import { useShowToast } from '../../components/Toast';
import { useServices } from '../../containers/ServicesContext';
import { decideGuestTransfer } from '../../store/guest/guestTransferThunks';
import { useAppDispatch } from '../../store/hooks';
import { translate } from '../../translations/translate';

type Answer = 'accepted' | 'declined' | null;

/** Returns a function that answers whether the guest's records join the account. `null` asks again. */
export function useTransferDecision(): (answer: Answer) => void {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const showToast = useShowToast();
  return (answer) => {
    dispatch(decideGuestTransfer(answer)).catch((error: unknown) => {
      logger.error('decideGuestTransfer failed', error);
      showToast({ message: translate('settings.guest.decisionFailed') });
    });
  };
}
