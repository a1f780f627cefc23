export function abortError(): Error {
  return Object.assign(new Error('The request was cancelled'), { name: 'AbortError' });
}

interface Flight {
  result: Promise<unknown>;
  controller: AbortController;
  waiting: number;
}

/** Callers who ask for the same thing share one request, which ends when the last of them gives up. */
export class InFlight {
  private readonly flights = new Map<string, Flight>();

  share<Value>(
    key: string,
    start: (signal: AbortSignal) => Promise<Value>,
    signal?: AbortSignal,
  ): Promise<Value> {
    if (signal?.aborted) return Promise.reject(abortError());
    const flight = this.flights.get(key) ?? this.launch(key, start);
    flight.waiting++;
    return new Promise((resolve, reject) => {
      const giveUp = (): void => {
        reject(abortError());
        if (--flight.waiting > 0) return;
        this.land(key, flight);
        flight.controller.abort();
      };
      signal?.addEventListener('abort', giveUp);
      (flight.result as Promise<Value>)
        .then(resolve, reject)
        .finally(() => signal?.removeEventListener('abort', giveUp));
    });
  }

  private launch(key: string, start: (signal: AbortSignal) => Promise<unknown>): Flight {
    const controller = new AbortController();
    const flight: Flight = {
      controller,
      waiting: 0,
      result: start(controller.signal).finally(() => this.land(key, flight)),
    };
    this.flights.set(key, flight);
    return flight;
  }

  private land(key: string, flight: Flight): void {
    if (this.flights.get(key) === flight) this.flights.delete(key);
  }
}
