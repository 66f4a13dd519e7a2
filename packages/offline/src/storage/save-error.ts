/** Something could not be stored, most often because the device is full. What was stored before is intact. */
export class SaveError extends Error {
  override readonly name = 'SaveError';

  constructor(
    readonly reason: 'storage' | 'emptyFile' | 'fileTooLarge',
    cause?: unknown,
  ) {
    super(reason, { cause });
  }
}
