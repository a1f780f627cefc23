import { Refusal, type River } from '@river-length/core';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { type Figure, FigureRows } from '../../ui/FigureRows';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { closeRoute } from '../../ui/closeRoute';
import { ProfileChart } from '../profile/ProfileChart';
import {
  boundText,
  heightText,
  lengthText,
  meanText,
  pointText,
  riverTitle,
  sourceText,
} from '../result/figures';

function riverFigures(t: TFunction<'river'>, words: TFunction<'result'>, river: River): Figure[] {
  const length = (label: string, metres: number | null): Figure[] =>
    metres === null ? [] : [{ label, value: boundText(words, lengthText(words, metres), river.overview) }];
  const hasEnds = river.complete && river.directed;
  return [
    ...length(t('stated'), river.taggedLengthM),
    { label: t(hasEnds ? 'source' : 'from'), value: pointText(river.source) },
    { label: t(hasEnds ? 'mouth' : 'to'), value: pointText(river.mouth) },
    ...length(t('allChannels'), river.allChannelsM),
    ...length(t('fromHeadwater'), river.fromHeadwaterM),
    {
      label: t('drop'),
      value: heightText(words, river.dropM, river.elevationSource),
      source: river.dropM === null ? undefined : sourceText(words, river.elevationSource),
    },
    {
      label: words('discharge'),
      value: meanText(words, 'flow', river.discharge?.value),
      source: sourceText(words, river.discharge?.source),
    },
    {
      label: words('basin'),
      value: meanText(words, 'area', river.basin?.value),
      source: sourceText(words, river.basin?.source),
    },
  ];
}

export function RiverSheet({ id }: { id: string }): ReactElement {
  const { t, i18n } = useTranslation('river');
  const { t: words } = useTranslation('result');
  const { t: searchWords } = useTranslation('search');
  const { client, scene, draft } = useServices();
  const whole = useStore(scene, ({ shown }) => (shown && 'river' in shown ? shown : null));
  const [failure, setFailure] = useState<'noRivers' | 'riversFailed' | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const show = (shown: typeof whole): void => (signal.aborted ? undefined : scene.setState({ shown }));
    setFailure(null);
    client.loadRiver(id, { signal, onProgress: show }).then(show, (error: unknown) => {
      if (!signal.aborted)
        setFailure(error instanceof Refusal && error.code === 'no-match' ? 'noRivers' : 'riversFailed');
    });
    return () => {
      show(null);
      controller.abort();
    };
  }, [client, scene, id, attempt]);

  const measure = (): void => {
    if (draft.getState().section) draft.getState().clear();
    router.dismissTo('/');
  };
  const actions = (
    <>
      {failure ? (
        <Button label={searchWords('retry')} icon="retry" onPress={() => setAttempt(attempt + 1)} />
      ) : (
        <Button label={t('measure')} icon="pin" onPress={measure} />
      )}
      <Button bare label={words('close')} icon="clear" onPress={closeRoute} />
    </>
  );
  const river = whole?.river;
  const into = river?.flowsInto;
  return (
    <Sheet label={words('wholeRiver')} actions={actions}>
      <View style={styles.head} aria-live="polite">
        {whole && river && (
          <>
            <Text kind="title" role="heading">
              {riverTitle(words, river, i18n.language)}
            </Text>
            <Text kind="figure">{boundText(words, lengthText(words, river.lengthM), river.overview)}</Text>
            <Text kind="caption" tone="secondary">
              {river.overview ? words('overview') : t(river.complete ? 'total' : 'mapped')}
            </Text>
            {river.unmappedM >= 1 && (
              <Text kind="caption" tone="secondary">
                {words('unmapped', { length: lengthText(words, river.unmappedM) })}
              </Text>
            )}
            {whole.channels.length === 0 && !failure && (
              <Text kind="caption" tone="action">
                {t('progress', { loaded: whole.loadedTiles, total: river.tiles.length })}
              </Text>
            )}
          </>
        )}
        {failure ? (
          <Text role="alert" tone="error">
            {searchWords(failure)}
          </Text>
        ) : (
          !whole && <Text tone="secondary">{t('loading')}</Text>
        )}
      </View>
      {into && (
        <Button
          label={t('flowsInto', { river: riverTitle(words, into, i18n.language) })}
          icon="downstream"
          onPress={() => router.replace(`/river/${into.id}`)}
        />
      )}
      {whole && (
        <ProfileChart profile={whole.profile} path={whole.stem} source={whole.river.elevationSource} />
      )}
      {river && <FigureRows figures={riverFigures(t, words, river)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ head: { paddingBottom: 12 } });
