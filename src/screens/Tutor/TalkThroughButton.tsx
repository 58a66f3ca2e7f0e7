import { describeFingering, type DiagramSpec, tryResolveDiagram } from '@fretside/core';
import Hand from 'lucide-react-native/icons/hand';
import Square from 'lucide-react-native/icons/square';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePreference } from '@/stores/preferencesStore';
import { useTutorSpeechStore } from '@/stores/tutor/tutorSpeechStore';
import { sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

/** Reads a shape's fingering aloud. Renders nothing for a card that has no fingering. */
export function TalkThroughButton({ messageId, spec }: { messageId: string; spec: DiagramSpec }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const preferFlats = usePreference('preferFlats');
  const diagram = useMemo(() => tryResolveDiagram(spec, { preferFlats }), [spec, preferFlats]);
  const speechId = `${messageId}:fingering`;
  const isSpeaking = useTutorSpeechStore((state) => state.speechId === speechId);
  const speakText = useTutorSpeechStore((state) => state.speakText);
  const stopSpeech = useTutorSpeechStore((state) => state.stopSpeech);
  if (!diagram || !('frets' in diagram)) return null;

  const label = t(isSpeaking ? 'chat.stop' : 'chat.talkThrough');
  const color = isSpeaking ? 'text' : 'secondaryText';
  return (
    <Touchable
      label={label}
      onPress={() =>
        isSpeaking ? stopSpeech() : void speakText(speechId, describeFingering(diagram))
      }
      style={styles.button}
    >
      {isSpeaking ? (
        <Square size={16} color={colors.text} fill={colors.text} />
      ) : (
        <Hand size={19} color={colors.secondaryText} />
      )}
      <Text variant="callout" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.small,
  },
});
