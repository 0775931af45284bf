type PlaceFileErrorCode =
  | 'fileTooLarge'
  | 'archiveTooLarge'
  | 'emptyFile'
  | 'unsupportedFormat'
  | 'spreadsheetFormat'
  | 'invalidEncoding'
  | 'invalidArchive'
  | 'invalidXml'
  | 'invalidJson'
  | 'invalidQuotes'
  | 'missingHeader'
  | 'ambiguousColumns'
  | 'tooManyCells'
  | 'networkLinkOnly'
  | 'noPlaces';

export class PlaceFileError extends Error {
  readonly code: PlaceFileErrorCode;
  /** The values that the user's message names, such as `rowNumber`. */
  readonly details: Record<string, string | number>;

  constructor(
    code: PlaceFileErrorCode,
    message: string,
    details: Record<string, string | number> = {},
  ) {
    super(message);
    this.name = 'PlaceFileError';
    this.code = code;
    this.details = details;
  }
}
