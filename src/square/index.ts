export {
  decodeSquareCode,
  encodeSquareCode,
  formatShortAddress,
  getSquareAddress,
  type SquareAddress,
} from './address';
export {
  type Cell,
  CELL_LEVELS,
  CELL_SIZES_M,
  type CellLevel,
  getCellAt,
  getCellBounds,
  getCellOfSquare,
  getChildLevel,
  getRegionCenter,
  isSquareInCell,
} from './cells';
export {
  getNeighborSquare,
  getSquareAt,
  getSquareBounds,
  getSquareCenter,
  isSameSquare,
} from './grid';
export {getChildGridLines, getGridLines, type GridLine} from './gridLines';
export {getNatoSpelling} from './natoSpelling';
export type {AddressContext} from './matchAddress';
export {
  type AddressMatch,
  type AddressProblem,
  type AddressResolution,
  resolveTypedAddress,
} from './resolveTypedAddress';
export {normalizePastedText, removeDiacritics} from './unicode';
