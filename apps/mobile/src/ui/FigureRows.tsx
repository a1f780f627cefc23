import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';

export interface Figure {
  label: string;
  value: string;
  source?: string;
}

export function FigureRows({ figures }: { figures: Figure[] }): ReactElement[] {
  const borderColor = useTheme().rule;
  return figures.map(({ label, value, source }, index) => (
    <View key={index} style={[styles.row, { borderColor }]}>
      <View>
        <Text tone="secondary">{label}</Text>
        {source && (
          <Text kind="caption" tone="secondary">
            {source}
          </Text>
        )}
      </View>
      <Text kind="strong" selectable>
        {value}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
});
