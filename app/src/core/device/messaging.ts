import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { isAvailableAsync, sendSMSAsync, type SMSAttachment } from 'expo-sms';
import { Platform } from 'react-native';
import type { LinkOpener, MessageComposer } from '../services';

function toAttachment(imageUri: string): SMSAttachment {
  const file = new File(imageUri);
  // Another Android app can read our cache only through a content URI.
  const uri = Platform.OS === 'android' ? file.contentUri : file.uri;
  return { uri, mimeType: 'image/png', filename: file.name };
}

export const messageComposer: MessageComposer = {
  async openComposer({ phoneNumber, text, imageUri }) {
    if (!(await isAvailableAsync())) throw new Error('SMS.isAvailableAsync returned false.');
    await sendSMSAsync(
      [phoneNumber],
      text,
      imageUri ? { attachments: toAttachment(imageUri) } : {},
    );
  },
};

export const linkOpener: LinkOpener = {
  async openUrl(url) {
    // canOpenURL is skipped: it answers false for any scheme that the manifest does not declare.
    await openURL(url);
  },
};
