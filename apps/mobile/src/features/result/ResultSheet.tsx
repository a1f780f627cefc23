import type { Section } from '@river-length/core';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { FigureRows } from '../../ui/FigureRows';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useIsWide, useTheme } from '../../ui/theme';
import { ProfileChart } from '../profile/ProfileChart';
import { Hazards, landmarkFigures } from './Hazards';
import { lengthText, riverTitle, sectionFigures } from './figures';

export function ResultSheet({ section, isStale }: { section: Section; isStale: boolean }): ReactElement {
  const { t, i18n } = useTranslation('result');
  const theme = useTheme();
  const isWide = useIsWide();
  const [isOpen, setOpen] = useState(false);
  const { length, times, details } = sectionFigures(t, section);
  const actions = (
    <>
      {!isWide && (
        <Button
          label={t(isOpen ? 'less' : 'more')}
          icon={isOpen ? 'down' : 'up'}
          onPress={() => setOpen(!isOpen)}
        />
      )}
      <Button label={t('wholeRiver')} icon="river" onPress={() => router.push(`/river/${section.riverId}`)} />
    </>
  );
  return (
    <Sheet label={t('title')} isStale={isStale} actions={actions}>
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
        {!section.lowerBound && <Hazards section={section} />}
        {section.lowerBound && (
          <Text kind="caption" tone="secondary">
            {t('overview')}
          </Text>
        )}
        {section.unmappedM >= 1 && (
          <Text kind="caption" tone="secondary">
            {t('unmapped', { length: lengthText(t, section.unmappedM) })}
          </Text>
        )}
      </View>
      <View style={[styles.row, styles.times, { borderColor: theme.rule }]}>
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
          <ProfileChart
            profile={section.profile}
            path={section.pathCoords}
            source={section.sources.elevation}
          />
          <FigureRows figures={details} />
          <FigureRows figures={landmarkFigures(t, section, section.landmarks)} />
          <Text kind="caption" tone="secondary" style={styles.caveat}>
            {t('timesCaveat')}
          </Text>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  direction: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  times: { marginTop: 10, paddingVertical: 12, alignItems: 'flex-start', borderTopWidth: 1 },
  column: { flex: 1 },
  caveat: { paddingBottom: 12 },
});
