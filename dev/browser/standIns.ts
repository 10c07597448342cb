import { createDatabaseFile } from '@carryfolio/app/src/core/device/databaseFile';
import type { Services } from '@carryfolio/app/src/core/services';
import { PAGE } from '@carryfolio/app/src/features/sharing/pdf/dimensions';
import { PRINT_FONT_FILES } from '@carryfolio/app/src/theme/fontFiles';
import { Asset } from 'expo-asset';
import { captureRef } from 'react-native-view-shot';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createButton, createElement, createParagraph, showSystemDialog } from './systemDialog';

const TOKEN_KEY = 'carryfolio.dev.token';

/** File names by object URL. */
const fileNames = new Map<string, string>();

function createFile(blob: Blob, fileName: string): string {
  const fileUri = URL.createObjectURL(blob);
  fileNames.set(fileUri, fileName);
  return fileUri;
}

async function deleteFile(fileUri: string): Promise<void> {
  URL.revokeObjectURL(fileUri);
  fileNames.delete(fileUri);
}

async function fetchBlob(url: string): Promise<Blob> {
  return (await fetch(url)).blob();
}

async function readAssetAsBase64(assetId: number): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await fetchBlob(Asset.fromModule(assetId).uri));
  await new Promise((resolve) => reader.addEventListener('loadend', resolve));
  return String(reader.result).replace(/^.*?,/, '');
}

/** A browser cannot write a PDF, so the file holds the HTML, which its print dialog can save. */
function createPdfPrinter(): Services['pdfPrinter'] {
  // A phone has the fonts in its bundle. Here they are fetched at start, before any loss of signal.
  const regular = readAssetAsBase64(PRINT_FONT_FILES.regular);
  const semiBold = readAssetAsBase64(PRINT_FONT_FILES.semiBold);
  return {
    loadFonts: async () => ({ regular: await regular, semiBold: await semiBold }),
    printToFile: async (html, fileName) =>
      createFile(new Blob([html], { type: 'text/html' }), fileName),
  };
}

function showDocument(fileUri: string): Promise<void> {
  const frame = createElement(
    'iframe',
    { src: fileUri, title: 'Document' },
    'width: 100%; height: 55vh; margin-bottom: 8px; border: 1px solid #ddd',
  );
  frame.addEventListener('load', () => {
    frame.contentDocument?.head.append(
      createElement('style', {
        textContent: `@media screen { body { zoom: ${frame.clientWidth / PAGE.width} } }`,
      }),
    );
  });
  return showSystemDialog(
    'Share sheet',
    createParagraph(fileNames.get(fileUri) ?? ''),
    frame,
    createButton('Print or save as PDF', () => frame.contentWindow?.print()),
  );
}

/** Replacements for the services that a browser lacks. */
export function createBrowserStandIns() {
  return {
    DatePicker: BrowserDatePicker,
    crashReporter: { reportError: (error, source) => console.warn(`source=${source}`, error) },
    // This is the real expo-sqlite. Its browser build has no SQLCipher and ignores the key.
    databaseFile: createDatabaseFile({
      getOrCreateKey: async () => '',
      deleteKey: async () => undefined,
    }),
    tokenStore: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    pdfPrinter: createPdfPrinter(),
    viewCapture: {
      captureToFile: async (view, fileName) =>
        createFile(await fetchBlob(await captureRef(view, { result: 'data-uri' })), fileName),
    },
    temporaryFiles: {
      // Object URLs expire with the page.
      deleteExpired: async () => undefined,
      deleteFile,
      deleteAll: async () => void (await Promise.all([...fileNames.keys()].map(deleteFile))),
    },
    shareSheet: {
      shareText: (text) => showSystemDialog('Share sheet', createParagraph(text)),
      sharePdf: showDocument,
    },
    messageComposer: {
      openComposer({ phoneNumber, text, imageUri }) {
        const attachments = imageUri
          ? [createElement('img', { src: imageUri, alt: fileNames.get(imageUri) }, 'width: 100%')]
          : [];
        return showSystemDialog(
          'Message composer',
          createParagraph(`To: ${phoneNumber}`),
          createParagraph(text),
          ...attachments,
        );
      },
    },
    linkOpener: { openUrl: (url) => showSystemDialog('Open link', createParagraph(url)) },
  } satisfies Partial<Services>;
}
