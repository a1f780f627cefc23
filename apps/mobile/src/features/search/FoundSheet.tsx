import { TYPED_FINGER_M } from '@river-length/core';
import { latLonSchema } from '@river-length/protocol';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { closeRoute } from '../../ui/closeRoute';
import { PIN_NAMES, type PinName } from '../draft/draftStore';
import { pointText } from '../result/figures';

/** A place or typed point on the map, which can become a pin. */
export function FoundSheet(): ReactElement {
  const { t } = useTranslation('search');
  const { t: words } = useTranslation('result');
  const { scene, draft } = useServices();
  const { name = '', lat, lon } = useLocalSearchParams<{ name?: string; lat: string; lon: string }>();
  const center = useMemo(
    () => latLonSchema.safeParse({ lat: Number(lat), lon: Number(lon) }).data,
    [lat, lon],
  );
  useEffect(() => {
    if (center) scene.setState({ shown: { place: { name, center } } });
    return () => scene.setState({ shown: null });
  }, [scene, name, center]);
  if (!center) return <Redirect href="/" />;

  const place = (pin: PinName): void => {
    draft.getState().drag(pin, { point: center, fingerM: TYPED_FINGER_M });
    router.dismissTo('/');
  };
  const actions = (
    <>
      {PIN_NAMES.map((pin) => (
        <Button key={pin} label={t('setPin', { pin })} icon="pin" onPress={() => place(pin)} />
      ))}
      <Button bare label={words('close')} icon="clear" onPress={closeRoute} />
    </>
  );
  return (
    <Sheet label={name || pointText(center)} actions={actions}>
      <Text kind="title" role="heading" style={styles.title}>
        {name || pointText(center)}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ title: { paddingBottom: 12 } });
