import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../services';
import { createTemporaryFile } from './temporaryFiles';

export const viewCapture: ViewCapture = {
  async captureToFile(view, fileName) {
    // On Android the library's own file may lie where no content URI reaches, so we write ours.
    // On iOS only renderInContext reliably draws a view that is off screen.
    const base64 = await captureRef(view, {
      format: 'png',
      result: 'base64',
      useRenderInContext: true,
    });
    const file = createTemporaryFile(fileName);
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },
};
