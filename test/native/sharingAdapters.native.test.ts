import { linkOpener, messageComposer } from '@carryfolio/app/src/core/device/messaging';
import { createPdfPrinter } from '@carryfolio/app/src/core/device/pdfPrinter';
import { shareSheet } from '@carryfolio/app/src/core/device/shareSheet';
import { temporaryFiles } from '@carryfolio/app/src/core/device/temporaryFiles';
import { viewCapture } from '@carryfolio/app/src/core/device/viewCapture';
import { File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { Platform, Share } from 'react-native';

// expo-file-system runs on the in-memory mock that ships with it.
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sms', () => ({
  isAvailableAsync: jest.fn(async () => true),
  sendSMSAsync: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => btoa('image bytes') }));

const HOUR_MS = 3_600_000;
const DRAFT = { phoneNumber: '+919876543210', text: 'Cash $& Carry' };

beforeEach(temporaryFiles.deleteAll);

test('an SMS has no attachment', async () => {
  await messageComposer.openComposer(DRAFT);
  expect(sendSMSAsync).toHaveBeenCalledWith([DRAFT.phoneNumber], DRAFT.text, {});
});

test("an MMS has one image, in the platform's URI scheme", async () => {
  const imageUri = await viewCapture.captureToFile({}, 'Outstanding Bills.png');
  const contentUri = 'content://files/image';
  Object.defineProperty(File.prototype, 'contentUri', { get: () => contentUri });
  await messageComposer.openComposer({ ...DRAFT, imageUri });
  expect(sendSMSAsync.mock.calls[0][2]).toEqual({
    attachments: {
      uri: Platform.select({ android: contentUri, ios: imageUri }),
      mimeType: 'image/png',
      filename: 'Outstanding Bills.png',
    },
  });
});

test('an MMS image is still there after the composer returns', async () => {
  const imageUri = await viewCapture.captureToFile({}, 'Bills.png');
  await messageComposer.openComposer({ ...DRAFT, imageUri });
  await temporaryFiles.deleteExpired();
  expect(await new File(imageUri).text()).toBe('image bytes');
});

test('a temporary file is deleted after a day', async () => {
  const dateNow = jest.spyOn(Date, 'now').mockReturnValue(new Date() - 25 * HOUR_MS);
  const imageUri = await viewCapture.captureToFile({}, 'Bills.png');
  dateNow.mockRestore();
  await temporaryFiles.deleteExpired();
  expect(new File(imageUri).exists).toBe(false);
});

test('the composer rejects on a device without messaging', async () => {
  isAvailableAsync.mockResolvedValueOnce(false);
  await expect(messageComposer.openComposer(DRAFT)).rejects.toThrow();
});

test('a PDF is printed on A4 and shared under its own name', async () => {
  const printed = new File(Paths.cache, 'random-uuid.pdf');
  printed.write('pdf bytes');
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  await shareSheet.sharePdf(
    await createPdfPrinter({}).printToFile('<p>', 'Statement.pdf'),
    'Title',
  );

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:\/\/.*\/Statement\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('text is shared as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await shareSheet.shareText('Body', 'Title');
  expect(share.mock.calls[0][0]).toEqual({ message: 'Body', title: 'Title' });
});

test('a link that no app handles rejects', async () => {
  openURL.mockRejectedValueOnce(new Error('No activity found'));
  await expect(linkOpener.openUrl('tel:+919876543210')).rejects.toThrow();
});
