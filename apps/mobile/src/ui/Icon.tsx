import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

const PATHS = {
  clear: 'M6 6l12 12M18 6L6 18',
  undo: 'M9 5L4 10l5 5M4 10h10a5 5 0 010 10h-3',
  retry: 'M20 4v5h-5M19.500 9A8 8 0 1020 14',
  search: 'M17 10.500a6.500 6.500 0 11-13 0 6.500 6.500 0 0113 0zM15.500 15.500L21 21',
  back: 'M15 5l-7 7 7 7',
  pin: 'M12 21s7-6.500 7-11.500a7 7 0 00-14 0C5 14.500 12 21 12 21zM12 9.500h.010',
  river: 'M3 9c3-4 6 4 9 0s6 4 9 0M3 16c3-4 6 4 9 0s6 4 9 0',
  up: 'M6 15l6-6 6 6',
  down: 'M6 9l6 6 6-6',
  downstream: 'M6 6l12 12M18 9v9H9',
  upstream: 'M6 18L18 6M9 6h9v9',
  unknown: 'M3 12h18M7 8l-4 4 4 4M17 8l4 4-4 4',
} as const;

export type IconName = keyof typeof PATHS;

export function Icon({ name, color }: { name: IconName; color: string }): ReactElement {
  return (
    <Svg width={22} height={22} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={PATHS[name]}
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
