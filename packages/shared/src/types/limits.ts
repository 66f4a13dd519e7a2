const MB = 1024 * 1024;

/** Past any of these, input is refused whole. The app checks them before Submit, the server on receipt. */
export const LIMITS = {
  jsonBytes: 5 * MB,
  fileBytes: 25 * MB,
  imagePixels: 100_000_000,
  importRows: 100_000,
  templatePoints: 2000,
  sectionRepeats: 50,
  inspectionPhotos: 200,
  shortText: 200,
  longText: 5000,
} as const;
