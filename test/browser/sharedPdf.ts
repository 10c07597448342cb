import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Opens the document that the share sheet received in a page of its own. */
export async function openSharedDocument(page) {
  const html = await page
    .getByTitle('Document')
    .evaluate(async (frame) => (await fetch(frame.src)).text());
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html);
  await documentPage.evaluate(() => document.fonts.ready);
  return documentPage;
}

/** Prints `documentPage` and returns each PDF page's size, upright text and rotated text. */
export async function printPages(documentPage, path = undefined) {
  const pdfBytes = await documentPage.pdf({ preferCSSPageSize: true, path });
  const pdf = await getDocument({ data: new Uint8Array(pdfBytes) }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const pdfPage = await pdf.getPage(pageNumber);
    const { items } = await pdfPage.getTextContent();
    const joinText = (isRotated) =>
      items
        .filter(({ transform }) => Math.abs(transform[1]) > 0.1 === isRotated)
        .map(({ str }) => str)
        .join(' ');
    pages.push({
      size: pdfPage.view.slice(2).map(Math.round),
      text: joinText(false).replace(/\s+/g, ' '),
      // Rotated text is extracted in pieces.
      watermark: joinText(true).replace(/\s/g, ''),
    });
  }
  return pages;
}
