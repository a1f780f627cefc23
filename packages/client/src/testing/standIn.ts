import { lineFromPath, nearestOnLine } from '@river-length/core';
import type { way } from '../../../core/src/testing/draw';

/** What a server with only the specification's fields answers. */
export function bareReply(ways: ReturnType<typeof way>[], body: string) {
  const query = JSON.parse(body);
  const elements = ways.filter(({ tags, geometry }) =>
    query.kind === 'around'
      ? nearestOnLine(lineFromPath(geometry), query, query.radiusM)
      : tags.name === query.name,
  );
  return { elements };
}
