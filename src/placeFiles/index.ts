export {createImportedPlace} from './convertRecords';
export {exportAccountArchive} from './exportAccountArchive';
export {EXPORT_FORMATS, type ExportFormat, exportPlaces} from './exportPlaces';
export {removeExtension} from './fileNames';
export {checkFileSize} from './fileSize';
export {parsePlaceFile} from './parsePlaceFile';
export {PlaceFileError, type PlaceFileErrorCode} from './PlaceFileError';
export type {ImportedPlace, ParsedPlaceFile, UnresolvedPlace} from './types';
