import { extractImages, extractText, getDocumentProxy } from 'unpdf';

/** A PDF's text, on one line, and its images in page order. */
export async function pdfContents(bytes: Uint8Array) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text } = await extractText(pdf, { mergePages: true });
  const images = [];
  for (let page = 1; page <= pdf.numPages; page++) images.push(...(await extractImages(pdf, page)));
  return { text: text.replace(/[\u2066-\u2069]/g, '').replace(/\s+/g, ' '), images };
}
