import type { RiverClient } from '@river-length/client';
import { type LatLon, type Pin, Refusal, type Section } from '@river-length/core';
import { type StoreApi, createStore } from 'zustand';

export const PIN_NAMES = ['A', 'B'] as const;
export type PinName = (typeof PIN_NAMES)[number];

export interface Touch {
  point: LatLon;
  /** The ground under a finger at the map's zoom. */
  fingerM: number;
}

interface DraftState {
  pins: Partial<Record<PinName, Pin>>;
  /** Taps and drags that are not snapped yet. They outlive a network failure, for Retry. */
  touches: Partial<Record<PinName, Touch>>;
  status: 'idle' | 'snapping' | 'computing' | 'done' | 'error';
  refusal: Refusal | null;
  section: Section | null;
}

export interface Draft extends DraftState {
  /** What Clear removed, until the next tap. */
  cleared: DraftState | null;
  tap(touch: Touch): void;
  drag(name: PinName, touch: Touch): void;
  retry(): void;
  clear(): void;
  undoClear(): void;
}

const EMPTY: DraftState = { pins: {}, touches: {}, status: 'idle', refusal: null, section: null };

export function createDraftStore(client: RiverClient): StoreApi<Draft> {
  return createStore<Draft>((set, get) => {
    let running = new AbortController();

    /** Each change starts a new run, and ends the last: a slow reply never overwrites a newer one. */
    async function run(change: Partial<Draft>): Promise<void> {
      const previous = running;
      const { signal } = (running = new AbortController());
      // A moment later, so that the new run can join a request that both need.
      setTimeout(() => previous.abort());
      const isCurrent = (): boolean => running.signal === signal;
      set({ refusal: null, cleared: null, ...change });
      try {
        for (const name of PIN_NAMES) {
          const touch = get().touches[name];
          if (!touch) continue;
          set({ status: 'snapping' });
          const neighbour = get().pins[name === 'A' ? 'B' : 'A'];
          const snapped = await client
            .snap(touch.point, { fingerM: touch.fingerM, neighbour, signal })
            .catch((error: unknown) => {
              if (error instanceof Refusal && error.code === 'no-river') return error;
              throw error;
            });
          if (!isCurrent()) return;
          const touches = { ...get().touches, [name]: undefined };
          set(
            snapped instanceof Refusal
              ? { touches, refusal: snapped }
              : { touches, pins: { ...get().pins, [name]: snapped } },
          );
        }
        const { A, B } = get().pins;
        if (!A || !B) return set({ status: 'idle' });
        set({ status: 'computing' });
        const section = await client.measure(A, B, { signal });
        if (isCurrent()) set({ status: 'done', section });
      } catch (error) {
        if (isCurrent())
          set({
            status: 'error',
            section: null,
            refusal: error instanceof Refusal ? error : new Refusal('network'),
          });
      }
    }

    const drag = (name: PinName, touch: Touch): void =>
      void run({ touches: { ...get().touches, [name]: touch } });
    return {
      ...EMPTY,
      cleared: null,
      drag,
      tap(touch) {
        const { pins, touches, section } = get();
        // A stray tap never destroys a result. While B has given none, a tap moves it.
        if (!section) drag(pins.A || touches.A ? 'B' : 'A', touch);
      },
      retry: () => void run({}),
      clear() {
        const { pins, touches } = get();
        void run({ ...EMPTY, cleared: { ...EMPTY, pins, touches } });
      },
      undoClear: () => void run(get().cleared ?? {}),
    };
  });
}
