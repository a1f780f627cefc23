import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { FLOATING, GUTTER, TARGET, useTheme } from './theme';

interface Props {
  label: string;
  icon: IconName;
  /** Over the map, it needs a ground of its own. */
  floating?: boolean;
  /** Shows the icon alone; the label is still read out. */
  bare?: boolean;
  onPress(): void;
}

export function Button({ label, icon, floating, bare, onPress }: Props): ReactElement {
  const theme = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        floating && FLOATING,
        { backgroundColor: pressed ? theme.rule : floating ? theme.surface : undefined },
      ]}
    >
      <Icon name={icon} color={theme.action} />
      {!bare && (
        <Text kind="strong" tone="action" style={styles.label}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  button: {
    minHeight: TARGET,
    paddingHorizontal: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
});
