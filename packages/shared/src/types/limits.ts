const MB = 1024 * 1024;

/** Past any of these, input is refused whole. The app checks them before Submit, the server on receipt. */
export const LIMITS = {
  jsonBytes: 5 * MB,
  fileBytes: 25 * MB,
  imagePixels: 100_000_000,
  /** Also the most that a JPEG can have. */
  imageSide: 65_535,
  importRows: 100_000,
  templatePoints: 2000,
  sectionRepeats: 50,
  inspectionPhotos: 200,
  inspectionSignatures: 200,
  inspectionAnswers: 5000,
  /** The template's characters that one inspection repeats: see `wordingLength`. */
  inspectionWording: 20_000_000,
  /** The organisation's own, on one kind of record, retired ones included. */
  ownFields: 40,
  ownFieldChoices: 100,
  shortText: 200,
  longText: 5000,
} as const;
