import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { FLOATING, useTheme } from '../ui/theme';
import { PIN_SIZE, PIN_TARGET } from './layers';
import type { MapPin } from './mapView.types';

export function PinBadge({ pin }: { pin: MapPin }): ReactElement {
  const theme = useTheme();
  return (
    <View
      role="img"
      aria-label={pin.label}
      accessible
      collapsable={false}
      style={[styles.centred, styles.target]}
    >
      <View
        style={[
          styles.centred,
          styles.badge,
          { backgroundColor: pin.pending ? theme.secondary : theme.route, borderColor: theme.surface },
          !pin.name && [styles.dot, { backgroundColor: theme.action }],
        ]}
      >
        <Text kind="strong" tone="surface" allowFontScaling={false} selectable={false}>
          {pin.name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  dot: { width: PIN_SIZE / 2, height: PIN_SIZE / 2 },
  target: { width: PIN_TARGET, height: PIN_TARGET },
  badge: { ...FLOATING, width: PIN_SIZE, height: PIN_SIZE, borderRadius: PIN_SIZE / 2, borderWidth: 3 },
});
