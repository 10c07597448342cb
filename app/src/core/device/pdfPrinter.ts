import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PdfPrinter, PrintFonts } from '../services';
import { createTemporaryFile } from './temporaryFiles';

const A4_POINTS = { width: 595, height: 842 };

async function readAssetAsBase64(assetId: number): Promise<string> {
  const asset = await Asset.fromModule(assetId).downloadAsync();
  return new File(asset.localUri ?? asset.uri).base64();
}

export function createPdfPrinter(fontAssetIds: Record<keyof PrintFonts, number>): PdfPrinter {
  return {
    loadFonts: async () => ({
      regular: await readAssetAsBase64(fontAssetIds.regular),
      semiBold: await readAssetAsBase64(fontAssetIds.semiBold),
    }),

    async printToFile(html, fileName) {
      // Without textZoom, Android applies the system's text size and the rows overflow their pages.
      const printed = await printToFileAsync({ html, ...A4_POINTS, textZoom: 100 });
      const destination = createTemporaryFile(fileName);
      await new File(printed.uri).move(destination);
      return destination.uri;
    },
  };
}
