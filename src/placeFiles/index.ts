export {createImportedPlace} from './convertRecords';
export {exportAccountArchive} from './exportAccountArchive';
export {EXPORT_FORMATS, type ExportFormat, exportPlaces} from './exportPlaces';
export {getTitleFromFileName} from './fileNames';
export {parsePlaceFile, readPickedFile} from './parsePlaceFile';
export {PlaceFileError} from './PlaceFileError';
export {removeDuplicates} from './removeDuplicates';
export type {ImportedPlace, ParsedPlaceFile, UnresolvedPlace} from './types';
