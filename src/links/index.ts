export * from './coordinates';
export {decodeLinkText} from './percentEncoding';
export * from './shareLinks';
