import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { getRecordingLinkAction } from '@/domain/recordings/actions';
import { callAction } from '@/sync/callAction';
import { useCallOverlay } from '../useCallOverlay';
import { createRecordingPlayer } from './recordingPlayer';

/** Returns the player of a call's recording. It stops when the screen is left or a call begins. */
export function useRecordingPlayer(callId: string) {
  const isFocused = useIsFocused();
  const isOnCall = useCallOverlay() !== null;
  const player = useMemo(() => createRecordingPlayer(() => callAction(getRecordingLinkAction, { callId })), [callId]);
  useEffect(() => (isFocused && !isOnCall ? player.stop : undefined), [player, isFocused, isOnCall]);
  return { player, playback: useStore(player.store), isOnCall };
}
