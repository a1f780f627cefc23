import type { Section } from '@river-length/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { FLOATING, GUTTER, useIsWide, useTheme } from '../../ui/theme';
import { riverTitle, sectionFigures } from './figures';

interface Props {
  section: Section;
  /** A pin has moved, and the new figures are on their way. */
  isStale: boolean;
}

export function ResultSheet({ section, isStale }: Props): ReactElement {
  const { t, i18n } = useTranslation('result');
  const theme = useTheme();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);
  const { length, times, details } = sectionFigures(t, section);
  const ruled = { borderColor: theme.rule, borderTopWidth: 1 };
  return (
    <View
      role="region"
      aria-label={t('title')}
      aria-busy={isStale}
      style={[
        styles.sheet,
        !isWide && styles.docked,
        { backgroundColor: theme.surface, paddingBottom: isWide ? 0 : bottom },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content} style={isStale && styles.stale}>
        <View aria-live="polite">
          <Text kind="title" role="heading">
            {riverTitle(
              t,
              section.rivers.find(({ id }) => id === section.riverId),
              i18n.language,
            )}
          </Text>
          <View style={styles.row}>
            <Text kind="figure" testID="length">
              {length}
            </Text>
            <View style={styles.direction}>
              <Icon name={section.direction} color={theme.action} />
              <Text kind="caption" tone="action">
                {t(`direction.${section.direction}`)}
              </Text>
            </View>
          </View>
          {section.lowerBound && (
            <Text kind="caption" tone="secondary">
              {t('overview')}
            </Text>
          )}
        </View>
        <View style={[styles.row, styles.times, ruled]}>
          {times.map(({ label, value }) => (
            <View key={label} style={section.lowerBound && styles.column}>
              <Text kind="caption" tone="secondary">
                {label}
              </Text>
              <Text kind="strong">{value}</Text>
            </View>
          ))}
        </View>
        {(isOpen || isWide) && (
          <>
            {details.map(({ label, value, source }) => (
              <View key={label} style={[styles.row, styles.detail, ruled]}>
                <View>
                  <Text tone="secondary">{label}</Text>
                  {source && (
                    <Text kind="caption" tone="secondary">
                      {source}
                    </Text>
                  )}
                </View>
                <Text kind="strong">{value}</Text>
              </View>
            ))}
            <Text kind="caption" tone="secondary" style={[styles.detail, ruled]}>
              {t('timesCaveat')}
            </Text>
          </>
        )}
      </ScrollView>
      {!isWide && (
        <View style={ruled}>
          <Button
            label={t(isOpen ? 'less' : 'more')}
            icon={isOpen ? 'down' : 'up'}
            onPress={() => setOpen(!isOpen)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { ...FLOATING, flexShrink: 1, overflow: 'hidden' },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  content: { paddingHorizontal: GUTTER + 4, paddingTop: GUTTER },
  stale: { opacity: 0.4 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  direction: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  times: { marginTop: 10, paddingVertical: 12, alignItems: 'flex-start' },
  column: { flex: 1 },
  detail: { paddingVertical: 10 },
});
