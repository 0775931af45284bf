export * from './resolveLocationQuery';
export * from './textIndex';
