import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDraft } from '../../services/services';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { FLOATING, GUTTER, TARGET, useTheme } from '../../ui/theme';
import { PIN_NAMES } from '../draft/draftStore';
import { lengthText, riverTitle } from '../result/figures';

const FAR_JUMP_M = 500;

/** The one line that names the next step, or what went wrong. */
export function Hint(): ReactElement | null {
  const { t, i18n } = useTranslation('map');
  const { t: resultWords } = useTranslation('result');
  const theme = useTheme();
  const { status, refusal, pins, retry } = useDraft();
  const isBusy = status === 'snapping' || status === 'computing';
  const code =
    refusal?.code === 'bad-coordinates' || refusal?.code === 'no-match' ? 'no-river' : refusal?.code;
  const step = code
    ? t(`refusal.${code}`)
    : isBusy
      ? t(status)
      : status === 'idle'
        ? t(pins.A ? 'placeB' : 'placeA')
        : null;
  const jumps = PIN_NAMES.flatMap((name) => {
    const pin = pins[name];
    if (!pin || pin.jumpM < FAR_JUMP_M || isBusy || refusal) return [];
    return t('jumped', {
      pin: name,
      distance: lengthText(resultWords, pin.jumpM),
      river: riverTitle(resultWords, pin.river, i18n.language),
    });
  });
  const notes = refusal?.outsideData ? [t('outsideData')] : jumps;
  if (!step && notes.length === 0) return null;
  return (
    <View
      role={refusal ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.hint, { backgroundColor: theme.surface }]}
    >
      <View style={styles.words}>
        {step && (
          <Text kind="strong" tone={refusal ? 'error' : 'text'}>
            {step}
          </Text>
        )}
        {notes.map((note) => (
          <Text key={note} kind="caption" tone="secondary">
            {note}
          </Text>
        ))}
      </View>
      {code === 'network' && <Button label={t('retry')} icon="retry" onPress={retry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    ...FLOATING,
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    marginTop: 8,
  },
  words: { flexShrink: 1, paddingHorizontal: GUTTER + 4, paddingVertical: 10 },
});
