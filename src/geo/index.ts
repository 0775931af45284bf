export * from './bbox';
export * from './bearing';
export * from './distance';
export * from './mercator';
