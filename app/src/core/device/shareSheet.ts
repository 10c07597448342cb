import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '../services';

export const shareSheet: ShareSheet = {
  async shareText(text, title) {
    // An email's subject comes from `title` on Android and from `subject` on iOS.
    await Share.share({ message: text, title }, { subject: title, dialogTitle: title });
  },
  sharePdf: (fileUri, title) =>
    shareAsync(fileUri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title }),
};
