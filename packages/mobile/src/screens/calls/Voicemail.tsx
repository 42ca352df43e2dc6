import {
  colors,
  Column,
  IconAvatar,
  MIN_TOUCH_SIZE,
  radius,
  Row,
  Text,
  Touchable,
} from '@courlis/ui';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CallResponse } from '../../data/api/generated';
import { formatDuration } from './callFormats';
import { useVoicemailPlayback } from './useVoicemailPlayback';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 24;

interface WaveformProps {
  levels: number[];
  /** From 0 to 1, as is the argument of `onSeek`. */
  progress: number;
  onSeek: (progress: number) => void;
}

function Waveform({ levels, progress, onSeek }: WaveformProps): ReactNode {
  const [width, setWidth] = useState(1);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        onSeek(Math.min(Math.max(nativeEvent.locationX / width, 0), 1))
      }
      style={styles.waveform}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < progress * levels.length && styles.playedBar,
            { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * level) / 100) },
          ]}
        />
      ))}
    </View>
  );
}

export function Voicemail({
  call,
  maxLineCount,
}: {
  call: CallResponse;
  maxLineCount?: number;
}): ReactNode {
  const { t } = useTranslation('receptionist');
  const { isPlaying, positionSeconds, togglePlayback, seekTo } = useVoicemailPlayback(call.id);
  const { voicemailSeconds, voicemailLevels, voicemailTranscript } = call;
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Touchable
          aria-label={t(isPlaying ? 'voicemail.pause' : 'voicemail.play')}
          onPress={togglePlayback}
          style={styles.playButton}
        >
          <IconAvatar icon={isPlaying ? Pause : Play} tone="primary" size={36} />
        </Touchable>
        <Waveform
          levels={voicemailLevels}
          progress={positionSeconds / voicemailSeconds}
          onSeek={(progress) => seekTo(progress * voicemailSeconds)}
        />
        <Text variant="figureSmall" color="textTertiary">
          {formatDuration(positionSeconds || voicemailSeconds)}
        </Text>
      </Row>
      {voicemailTranscript ? (
        <Text selectable variant="bodySmall" color="textBody" numberOfLines={maxLineCount}>
          {t('voicemail.quotation', { text: voicemailTranscript })}
        </Text>
      ) : (
        <Text variant="caption" color="textTertiary">
          {t(voicemailTranscript === null ? 'voicemail.transcribing' : 'voicemail.noTranscript')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  playButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  waveform: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: MIN_TOUCH_SIZE,
    pointerEvents: 'box-only',
  },
  bar: { width: 2, borderRadius: radius.round, backgroundColor: colors.textDisabled },
  playedBar: { backgroundColor: colors.primary },
});
