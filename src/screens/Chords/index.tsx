import { searchVoicings, type Voicing } from '@fretside/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ControlRow } from '@/components/ToolScreen/layout';
import { useToolDimensions } from '@/components/ToolScreen/useToolDimensions';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useStopDiagramOnBlur } from '@/hooks/useDiagramPlayback';
import { usePreference } from '@/stores/preferencesStore';
import { spacing } from '@/themes/tokens';

import { type ChordFilter, ChordFilters } from './ChordFilters';
import { NoResults } from './NoResults';
import { SearchField } from './SearchField';
import { CELL_MARGIN, VoicingCell } from './VoicingCell';

const MIN_CELL_WIDTH = 180;
const LIST_PADDING = spacing.gutter - CELL_MARGIN;

/** Returns the root and the quality that all of `voicings` share. */
function getSharedFilter(voicings: readonly Voicing[]): ChordFilter {
  const { root = null, quality = null } = voicings[0] ?? {};
  return {
    root: voicings.every((voicing) => voicing.root === root) ? root : null,
    quality: voicings.every((voicing) => voicing.quality === quality) ? quality : null,
  };
}

export function ChordsScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const listWidth = useToolDimensions().pageWidth - 2 * LIST_PADDING;
  const columnCount = Math.max(2, Math.floor(listWidth / MIN_CELL_WIDTH));
  const userPrefersFlats = usePreference('preferFlats');
  const listRef = useRef<FlashListRef<Voicing>>(null);
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<ChordFilter>({ root: null, quality: null });
  useStopDiagramOnBlur();

  // Typing stays ahead of drawing the cells.
  const query = useDeferredValue(text);
  const result = useMemo(() => searchVoicings({ query, ...filter }), [query, filter]);
  const isFound = result.status === 'found';
  const preferFlats = (isFound ? result.preferFlats : undefined) ?? userPrefersFlats;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [result]);

  // Typed text overrides the filters, so they show what it found, and using one clears the text.
  const shownFilter = isFound && query.trim() !== '' ? getSharedFilter(result.voicings) : filter;
  function changeFilter(nextFilter: ChordFilter): void {
    setFilter(nextFilter);
    setText('');
  }

  return (
    <Screen title={t('tools.names.Chords')} layout="fill" hasTextInput>
      <View style={styles.controls}>
        <SearchField value={text} onChange={setText} />
        <ControlRow
          trailing={
            isFound && (
              <Text variant="caption" color="secondaryText" isTabular maxFontSizeMultiplier={1.3}>
                {t('chords.shapeCount', { count: result.voicings.length })}
              </Text>
            )
          }
        >
          <ChordFilters filter={shownFilter} preferFlats={preferFlats} onChange={changeFilter} />
        </ControlRow>
      </View>
      {isFound ? (
        <FlashList
          ref={listRef}
          data={result.voicings}
          numColumns={columnCount}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <VoicingCell voicing={item} preferFlats={preferFlats} width={listWidth / columnCount} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: LIST_PADDING,
            paddingBottom: insets.bottom + LIST_PADDING,
          }}
        />
      ) : (
        <NoResults name={result.status === 'no_shape' ? result.name : null} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tiny,
  },
});
