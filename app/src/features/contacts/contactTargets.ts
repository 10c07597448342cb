import type { PhoneNumbers } from '../../local-db/rows';

export const MESSAGING_UNAVAILABLE_MESSAGE = 'Messaging is not available on this device.';

/** The destination of a contact action, or the reason why there is none. */
export type ContactTarget =
  { value: string; problem?: undefined } | { value?: undefined; problem: string };

const NO_MOBILE_MESSAGE = 'No mobile number on file';
const EMAIL_ADDRESS = /([^\s@,;:<>/]+)@([^\s@,;:<>/?&]+\.[^\s@,;:<>/?&.]+)/;

/** `value` is a tel: URL. */
export function getCallTarget({ mobile, phone }: PhoneNumbers): ContactTarget {
  const number = mobile?.e164 ?? phone?.e164;
  if (number) return { value: `tel:${number}` };
  return { problem: (mobile ?? phone) ? 'No valid number to call' : NO_MOBILE_MESSAGE };
}

/** `value` is a number in E.164 format. */
export function getSmsTarget({ mobile }: PhoneNumbers): ContactTarget {
  if (!mobile) return { problem: NO_MOBILE_MESSAGE };
  return mobile.e164
    ? { value: mobile.e164 }
    : { problem: `“${mobile.display}” is not a valid mobile number` };
}

/** `value` is a mailto: URL for the first address in `email`. */
export function getEmailTarget(email: string | null): ContactTarget {
  if (email === null) return { problem: 'No email address on file' };
  const [, localPart, domain] = EMAIL_ADDRESS.exec(email) ?? [];
  if (!localPart || !domain) return { problem: `“${email}” is not a valid email address` };
  return { value: `mailto:${encodeURIComponent(localPart)}@${encodeURIComponent(domain)}` };
}
