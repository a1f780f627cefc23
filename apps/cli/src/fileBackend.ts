import type { Backend } from '@river-length/client';
import { Refusal } from '@river-length/core';
import { type Store, Unanswerable, answerPack, answerTile } from '@river-length/store';

/** Answers the client from a data file, as a server would. */
export function fileBackend(store: Store): Backend {
  return {
    async query(query) {
      try {
        return answerPack(store, query);
      } catch (error) {
        throw error instanceof Unanswerable ? new Refusal('network', { detail: error.message }) : error;
      }
    },
    async tile(address) {
      const tile = answerTile(store, address);
      if (!tile) throw new Refusal('network', { detail: 'the data file has no such tile' });
      return tile;
    },
  };
}
