import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useId, useState } from 'react';
import { create } from 'zustand';
import { loadVoicemail } from '../../data/calls';

const POSITION_INTERVAL_MS = 150;

/** One voicemail plays at a time. */
const usePlaybackStore = create<{ activeId: string | null }>(() => ({ activeId: null }));

function stopPlayback(): void {
  usePlaybackStore.setState({ activeId: null });
}

interface VoicemailPlayback {
  isPlaying: boolean;
  positionSeconds: number;
  togglePlayback: () => void;
  seekTo: (seconds: number) => void;
}

export function useVoicemailPlayback(callId: string): VoicemailPlayback {
  const playbackId = useId();
  const isPlaying = usePlaybackStore(({ activeId }) => activeId === playbackId);
  const [positionSeconds, setPositionSeconds] = useState(0);
  const loadMutation = useMutation({
    mutationFn: () => loadVoicemail(callId),
    onSuccess: (loadedPlayer) => loadedPlayer.seek(positionSeconds),
    onError: stopPlayback,
  });
  const player = loadMutation.data;

  useEffect(() => {
    if (!player || !isPlaying) {
      return;
    }
    const timer = setInterval(
      () => void player.getPositionSeconds().then(setPositionSeconds),
      POSITION_INTERVAL_MS,
    );
    player.play(() => {
      stopPlayback();
      setPositionSeconds(0);
    });
    return () => {
      clearInterval(timer);
      player.pause();
    };
  }, [player, isPlaying]);
  useEffect(() => () => player?.release(), [player]);
  useFocusEffect(useCallback(() => stopPlayback, []));

  return {
    isPlaying,
    positionSeconds,
    togglePlayback() {
      usePlaybackStore.setState({ activeId: isPlaying ? null : playbackId });
      if (!player && !loadMutation.isPending) {
        loadMutation.mutate();
      }
    },
    seekTo(seconds) {
      player?.seek(seconds);
      setPositionSeconds(seconds);
    },
  };
}
