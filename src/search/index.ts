export {parseCoordinates} from './coordinates';
export {extractMapLinks} from './mapLinks';
export * from './resolveLocationQuery';
export * from './textIndex';
