import type { Action } from '../../components/actions';
import { showErrorToast } from '../../components/toast';
import {
  getCallTarget,
  getEmailTarget,
  getSmsTarget,
  MESSAGING_UNAVAILABLE_MESSAGE,
  type ContactTarget,
} from '../../features/contacts/contactTargets';
import { useRuntime } from '../../features/runtime/useRuntime';
import type { PhoneNumbers } from '../../local-db/rows';

function bindTarget(
  { value, problem }: ContactTarget,
  open: (value: string) => Promise<void>,
  failureMessage: string,
) {
  return {
    disabledReason: problem,
    onPress() {
      if (value) open(value).catch(() => showErrorToast(failureMessage));
    },
  };
}

export function useContactActions() {
  const { linkOpener, messageComposer } = useRuntime().services;
  const openBlankComposer = (phoneNumber: string) =>
    messageComposer.openComposer({ phoneNumber, text: '' });
  return {
    getCallAction: (numbers: PhoneNumbers): Action => ({
      icon: 'call-outline',
      label: 'Call',
      ...bindTarget(
        getCallTarget(numbers),
        linkOpener.openUrl,
        'Calling is not available on this device.',
      ),
    }),
    getSmsAction: (numbers: PhoneNumbers): Action => ({
      icon: 'chatbubble-outline',
      label: 'SMS',
      ...bindTarget(getSmsTarget(numbers), openBlankComposer, MESSAGING_UNAVAILABLE_MESSAGE),
    }),
    getEmailAction: (email: string | null): Action => ({
      icon: 'mail-outline',
      label: 'Email',
      ...bindTarget(
        getEmailTarget(email),
        linkOpener.openUrl,
        'Email is not set up on this device.',
      ),
    }),
  };
}
