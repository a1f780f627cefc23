import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING, GUTTER, useIsWide, useTheme } from './theme';

interface Props {
  label: string;
  /** Its figures are about to be replaced. */
  isStale?: boolean;
  /** Buttons that stay in reach below whatever scrolls. */
  actions: ReactNode;
  children: ReactNode;
}

export function Sheet({ label, isStale, actions, children }: Props): ReactElement {
  const theme = useTheme();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="region"
      aria-label={label}
      aria-busy={isStale}
      style={[
        styles.sheet,
        !isWide && [styles.docked, { paddingBottom: bottom }],
        { backgroundColor: theme.surface },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content} style={isStale && styles.stale}>
        {children}
      </ScrollView>
      <View style={[styles.actions, { borderColor: theme.rule }]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { ...FLOATING, flexShrink: 1, overflow: 'hidden' },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  content: { paddingHorizontal: GUTTER + 4, paddingTop: GUTTER },
  stale: { opacity: 0.4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', borderTopWidth: 1 },
});
