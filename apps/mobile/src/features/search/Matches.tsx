import { type Place, type River, parseCoordinates } from '@river-length/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { GUTTER, TARGET, useTheme } from '../../ui/theme';
import { boundText, lengthText, pointText, riverTitle } from '../result/figures';
import { useSearch } from './useSearch';

function Match({
  title,
  details,
  onPress,
}: {
  title: string;
  details: (string | null | undefined)[];
  onPress(): void;
}): ReactElement {
  const { rule } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.match, { borderColor: rule }, pressed && { backgroundColor: rule }]}
    >
      <Text kind="strong">{title}</Text>
      <Text kind="caption" tone="secondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Pressable>
  );
}

function Note({ isError, children }: { isError?: boolean; children: string }): ReactElement {
  return (
    <Text role={isError ? 'alert' : 'status'} tone={isError ? 'error' : 'secondary'} style={styles.note}>
      {children}
    </Text>
  );
}

export function RiverMatches({ text }: { text: string }): ReactElement {
  const { t, i18n } = useTranslation('search');
  const { t: words } = useTranslation('result');
  const { status, items, retry } = useSearch(text, useServices().client.searchRivers);
  if (status === 'failed') {
    return (
      <>
        <Note isError>{t('riversFailed')}</Note>
        <Button label={t('retry')} icon="retry" onPress={retry} />
      </>
    );
  }
  if (items.length === 0)
    return <Note>{t(status === 'idle' ? 'hint.river' : status === 'done' ? 'noRivers' : 'searching')}</Note>;
  const detailsOf = ({ lengthM, overview, complete, region, flowsInto }: River): (string | null)[] => {
    const length = boundText(words, lengthText(words, lengthM), overview);
    return [
      complete || overview ? length : t('mapped', { length }),
      region && t('near', { place: region }),
      flowsInto && t('flowsInto', { river: riverTitle(words, flowsInto, i18n.language) }),
    ];
  };
  return (
    <>
      {items.map((river) => (
        <Match
          key={river.id}
          title={riverTitle(words, river, i18n.language)}
          details={detailsOf(river)}
          onPress={() => router.replace(`/river/${river.id}`)}
        />
      ))}
    </>
  );
}

export function showPlace({ name, center }: Place): void {
  router.replace({ pathname: '/found', params: { name, ...center } });
}

export function PlaceMatches({ text }: { text: string }): ReactElement {
  const { t, i18n } = useTranslation('search');
  const reading = parseCoordinates(text, i18n.language);
  const isName = !reading.ok && reading.cause === 'notCoordinates';
  const { status, items } = useSearch(isName ? text : '', useServices().servers.places.search);
  if (text === '') return <Note>{t('hint.place')}</Note>;
  if (reading.ok) {
    return (
      <Match
        title={pointText(reading.point)}
        details={[t(`readAs.${reading.format}`)]}
        onPress={() => showPlace({ name: '', center: reading.point })}
      />
    );
  }
  if (reading.cause !== 'notCoordinates') return <Note isError>{t(`cause.${reading.cause}`)}</Note>;
  if (status === 'failed') {
    return (
      <>
        <Note isError>{t('unavailable')}</Note>
        <Note>{t('unavailableHint')}</Note>
      </>
    );
  }
  if (items.length === 0) return <Note>{t(status === 'done' ? 'noPlaces' : 'searching')}</Note>;
  return (
    <>
      {items.map((place) => (
        <Match
          key={place.name + pointText(place.center)}
          title={place.name}
          details={[place.country, pointText(place.center)]}
          onPress={() => showPlace(place)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  match: { minHeight: TARGET, paddingHorizontal: GUTTER, paddingVertical: 12, gap: 2, borderBottomWidth: 1 },
  note: { paddingHorizontal: GUTTER, paddingTop: GUTTER },
});
