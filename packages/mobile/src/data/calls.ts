import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type AudioPlayer, getServices } from '../runtime/services';
import { type CallResponse, getCall, listCalls } from './api/generated';
import { refetchEntitlement } from './billing';
import { refetchCrm } from './crmCache';
import { downloadApiFile } from './httpClient';
import { type PagedQuery, usePagedQuery } from './pagination';
import { queryClient } from './queryClient';
import { useRealtimeEvent } from './realtimeEvents';

const CALLS_QUERY_KEY = ['calls'];

export function useCallEvents(): void {
  useRealtimeEvent('call:new', () => {
    void queryClient.invalidateQueries({ queryKey: CALLS_QUERY_KEY });
    void refetchCrm();
    void refetchEntitlement();
  });
}

export function useCallListQuery(): PagedQuery<CallResponse> {
  return usePagedQuery([...CALLS_QUERY_KEY, 'list'], (cursor) => listCalls({ cursor }));
}

export function useCallQuery(callId: string): UseQueryResult<CallResponse> {
  return useQuery({ queryKey: [...CALLS_QUERY_KEY, callId], queryFn: () => getCall(callId) });
}

export async function loadVoicemail(callId: string): Promise<AudioPlayer> {
  const file = await downloadApiFile(`/api/v1/calls/${encodeURIComponent(callId)}/voicemail`, {
    name: 'voicemail.wav',
    contentType: 'audio/wav',
  });
  return getServices().loadAudio(file);
}
