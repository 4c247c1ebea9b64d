/** The reasons for refusing a GPX file, each with the text that the user sees. */

const MAX_GPX_SIZE_MB = 50;

type GpxErrorCode =
  | 'tooLarge'
  | 'notGpx'
  | 'malformed'
  | 'noTrack'
  | 'invalidTimestamps'
  | 'unorderedTimestamps'
  | 'otherSport'
  | 'tooFast'
  | 'tooShort'
  | 'tooLong'
  | 'severalRuns';

export class GpxError extends Error {
  readonly code: GpxErrorCode;

  constructor(code: GpxErrorCode, message: string) {
    super(message);
    this.name = 'GpxError';
    this.code = code;
  }
}

export function checkGpxSize(sizeBytes: number): void {
  if (sizeBytes > MAX_GPX_SIZE_MB * 1024 * 1024) {
    throw new GpxError('tooLarge', `This file is too large. The limit is ${MAX_GPX_SIZE_MB} MB.`);
  }
}
