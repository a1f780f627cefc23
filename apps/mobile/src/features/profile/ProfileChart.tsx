import { type LatLon, type Section, pathDistancesM, pointOnPath, sampleAt } from '@river-length/core';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useServices } from '../../services/services';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { heightText, lengthText } from '../result/figures';

const HEIGHT = 88;
const MARGIN = 6;
/** Keeps a flat river looking flat. */
const LEAST_RANGE_M = 30;
const STEPS = 10;

interface Props {
  profile: Section['profile'];
  path: LatLon[];
  source: Section['sources']['elevation'];
}

/** Elevation by distance, with a gap where it is unknown. Scrubbing moves a marker on the map. */
export function ProfileChart({ profile, path, source }: Props): ReactElement | null {
  const { t } = useTranslation('result');
  const theme = useTheme();
  const { scene } = useServices();
  const [width, setWidth] = useState(0);
  const [share, setShare] = useState<number | null>(null);
  const distancesM = useMemo(() => pathDistancesM(path), [path]);
  const lengthM = distancesM[distancesM.length - 1];

  useEffect(() => {
    if (share === null || profile.length === 0) return;
    scene.setState({ marker: pointOnPath(path, distancesM, share * lengthM) });
    return () => scene.setState({ marker: null });
  }, [scene, profile, path, distancesM, lengthM, share]);

  const runs = useMemo(() => {
    const heightsM = profile.flatMap(({ values }) => values);
    const lowM = heightsM.reduce((least, value) => Math.min(least, value), Infinity);
    const rangeM = heightsM.reduce((most, value) => Math.max(most, value - lowM), LEAST_RANGE_M);
    return profile.map((run) => {
      const xs = run.distancesM.map((atM) => ((atM / lengthM) * width).toFixed(1));
      const line = `M${run.values.map((value, i) => `${xs[i]} ${(HEIGHT - MARGIN - ((value - lowM) / rangeM) * (HEIGHT - 2 * MARGIN)).toFixed(1)}`).join('L')}`;
      return { line, area: `${line}V${HEIGHT}H${xs[0]}Z` };
    });
  }, [profile, lengthM, width]);
  if (profile.length === 0) return null;

  const moveTo = (next: number): void => setShare(Math.min(1, Math.max(0, next)));
  const scrub = ({ nativeEvent }: GestureResponderEvent): void => moveTo(nativeEvent.locationX / width);
  const readingAt = (part: number): string => {
    const sample = sampleAt(profile, part * lengthM);
    return t('profileAt', {
      height: heightText(t, sample?.value ?? null, sample?.source ?? source),
      distance: lengthText(t, part * lengthM),
    });
  };
  return (
    <View style={styles.chart}>
      <Text kind="caption" tone={share === null ? 'secondary' : 'action'}>
        {share === null ? t('profile') : readingAt(share)}
      </Text>
      <View
        accessible
        role="slider"
        aria-label={t('profile')}
        aria-valuenow={Math.round((share ?? 0) * 100)}
        aria-valuetext={readingAt(share ?? 0)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          moveTo((share ?? 0) + (nativeEvent.actionName === 'increment' ? 1 : -1) / STEPS)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={scrub}
        onResponderMove={scrub}
        style={styles.plot}
      >
        <Svg width={width} height={HEIGHT}>
          {runs.map(({ area }) => (
            <Path key={area} d={area} fill={theme.water} />
          ))}
          {runs.map(({ line }) => (
            <Path key={line} d={line} fill="none" stroke={theme.action} strokeWidth={2} />
          ))}
          {share !== null && (
            <Line
              x1={share * width}
              x2={share * width}
              y1={0}
              y2={HEIGHT}
              stroke={theme.text}
              strokeWidth={1.5}
            />
          )}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingBottom: 12, gap: 4 },
  plot: { height: HEIGHT, pointerEvents: 'box-only' },
});
