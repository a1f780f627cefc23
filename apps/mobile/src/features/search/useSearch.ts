import { useEffect, useState } from 'react';

/** Long enough to skip the letters of a word typed in one go. */
const PAUSE_MS = 150;

export type Find<Item> = (text: string, signal: AbortSignal) => Promise<Item[]>;

export interface Search<Item> {
  status: 'idle' | 'searching' | 'done' | 'failed';
  /** While searching, the last matches stay, so that the list does not blink. */
  items: Item[];
  retry(): void;
}

/** Searches as the text changes. A reply to older text is never shown. `find` must be stable. */
export function useSearch<Item>(text: string, find: Find<Item>): Search<Item> {
  const [attempt, setAttempt] = useState(0);
  const [reply, setReply] = useState<{ text: string; attempt: number; items: Item[] | null } | null>(null);

  useEffect(() => {
    if (!text) {
      setReply(null);
      return;
    }
    const stale = new AbortController();
    const settle = (items: Item[] | null): void => {
      if (!stale.signal.aborted) setReply({ text, attempt, items });
    };
    const timer = setTimeout(() => find(text, stale.signal).then(settle, () => settle(null)), PAUSE_MS);
    return () => {
      clearTimeout(timer);
      stale.abort();
    };
  }, [text, find, attempt]);

  const retry = (): void => setAttempt(attempt + 1);
  if (!text) return { status: 'idle', items: [], retry };
  const items = reply?.items ?? [];
  if (reply?.text !== text || reply.attempt !== attempt) return { status: 'searching', items, retry };
  return { status: reply.items ? 'done' : 'failed', items, retry };
}
