import { parseCoordinates } from '@river-length/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { closeRoute } from '../../ui/closeRoute';
import { GUTTER, useTheme } from '../../ui/theme';
import { PlaceMatches, RiverMatches, showPlace } from './Matches';

const TABS = ['river', 'place'] as const;

export function SearchScreen(): ReactElement {
  const { t, i18n } = useTranslation('search');
  const theme = useTheme();
  const [tab, setTab] = useState<(typeof TABS)[number]>('river');
  const [text, setText] = useState('');
  // Coordinates are coordinates in either tab.
  const reading = parseCoordinates(text, i18n.language);
  const showsRivers =
    tab === 'river' &&
    (text.trim() === '' ||
      (!reading.ok && (reading.cause === 'notCoordinates' || reading.cause === 'oneNumber')));
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: theme.surface }]}>
      <View style={styles.column}>
        <View style={styles.bar}>
          <Button bare label={t('back')} icon="back" onPress={closeRoute} />
          <TextInput
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            enterKeyHint="search"
            aria-label={t(`field.${tab}`)}
            placeholder={t(`field.${tab}`)}
            placeholderTextColor={theme.secondary}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => reading.ok && showPlace({ name: '', center: reading.point })}
            style={[styles.field, { color: theme.text, borderColor: theme.secondary }]}
          />
        </View>
        <View role="tablist" style={styles.tabs}>
          {TABS.map((name) => (
            <Pressable
              key={name}
              role="tab"
              aria-selected={name === tab}
              onPress={() => setTab(name)}
              style={[styles.tab, { borderColor: name === tab ? theme.action : theme.rule }]}
            >
              <Text kind={name === tab ? 'strong' : 'body'} tone={name === tab ? 'action' : 'secondary'}>
                {t(`tabs.${name}`)}
              </Text>
            </Pressable>
          ))}
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="none"
          automaticallyAdjustKeyboardInsets
        >
          {showsRivers ? <RiverMatches text={text.trim()} /> : <PlaceMatches text={text.trim()} />}
        </ScrollView>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: GUTTER, paddingTop: 8 },
  field: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 12,
    fontSize: 17,
    borderWidth: 1,
    borderRadius: 10,
  },
  tabs: { flexDirection: 'row' },
  tab: { flexGrow: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', borderBottomWidth: 3 },
});
