import type {ServerErrorCode} from '@/api/types';

import {HttpError, type RouteResponse} from './http';

/** Wraps the handling of one request. Undefined stands for a lost reply. */
type Fault = (
  handleRequest: () => RouteResponse,
) => Promise<RouteResponse | undefined>;

interface HeldReply {
  /** Resolves once the server has handled the request. */
  handled: Promise<void>;
  release(): void;
}

function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>(
    resolvePromise => (resolve = resolvePromise),
  );
  return {promise, resolve};
}

/** Each fault affects the next request to `route`, such as `'POST /places/batch'`. */
export class Faults {
  private readonly faultsByRoute = new Map<string, Fault[]>();

  /** Answers with an error instead of handling the request. */
  failNext(
    route: string,
    status: number,
    code: ServerErrorCode,
    headers?: Record<string, string>,
  ): void {
    this.replaceNextReply(route, {
      status,
      body: new HttpError(status, code).body,
      headers,
    });
  }

  replaceNextReply(route: string, response: RouteResponse): void {
    this.add(route, async () => response);
  }

  loseNextReply(route: string): void {
    this.add(route, async handleRequest => {
      handleRequest();
      return undefined;
    });
  }

  holdNextReply(route: string): HeldReply {
    const handled = createDeferred();
    const released = createDeferred();
    this.add(route, async handleRequest => {
      const response = handleRequest();
      handled.resolve();
      await released.promise;
      return response;
    });
    return {handled: handled.promise, release: released.resolve};
  }

  takeNext(route: string): Fault | undefined {
    return this.faultsByRoute.get(route)?.shift();
  }

  private add(route: string, fault: Fault): void {
    this.faultsByRoute.set(route, [
      ...(this.faultsByRoute.get(route) ?? []),
      fault,
    ]);
  }
}
