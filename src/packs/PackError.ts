import type {PackFailure} from './types';

export class PackError extends Error {
  constructor(
    readonly failure: PackFailure,
    message: string,
  ) {
    super(message);
    this.name = 'PackError';
  }
}

/** React Native's AbortSignal has no throwIfAborted method. */
export function throwIfAborted(signal: Pick<AbortSignal, 'aborted'>): void {
  if (signal.aborted) {
    throw new Error('The pack operation was aborted.');
  }
}
