import type {LatLon} from '@/types/geo';

export interface PlaceText {
  name: string;
  note: string;
  /** The file's own word for the kind of place, such as `Restroom`. */
  category?: string;
}

export type ImportedPlace = PlaceText & LatLon;

export type UnresolvedReason =
  'noPosition' | 'invalidPosition' | 'conflictingPositions';

/** A row without a usable position. Its `name` can be empty. */
export interface UnresolvedPlace extends PlaceText {
  reason: UnresolvedReason;
  /** The query most likely to find it: its address, else its name. */
  searchText: string;
}

export interface ParsedPlaceFile {
  places: ImportedPlace[];
  unresolved: UnresolvedPlace[];
  /** The segments of every track and route, each with at least two positions. */
  lines: LatLon[][];
  trackCount: number;
  /** Polygons and image overlays. */
  shapeCount: number;
  /** KML links to content that is not in the file. */
  networkLinkCount: number;
  shortenedNameCount: number;
  shortenedNoteCount: number;
  /** Headers of the table columns that were not read. */
  ignoredColumns: string[];
  /** Archive entries with a supported extension that could not be read. */
  skippedFileNames: string[];
}
