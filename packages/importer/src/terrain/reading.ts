import { ImportError } from '../stage';

export function isUrl(name: string): boolean {
  return /^https?:\/\//i.test(name);
}

/** Runs a read, and names the input if it fails. */
export async function reading<Result>(name: string, read: () => Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError(`Cannot read ${name}: ${error instanceof Error ? error.message : String(error)}`);
  }
}

const REQUEST_TIMEOUT_MS = 120_000;

export async function request(url: string | URL, init: RequestInit = {}): Promise<Response> {
  return fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS), ...init });
}

export function assertOk(response: Response): Response {
  if (!response.ok) throw new Error(`the server answered ${response.status}`);
  return response;
}
