import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { getRecordingLinkAction } from '@/domain/recordings/actions';
import { callAction } from '@/sync/callAction';
import { isLineBusy } from '../machine/liveCall';
import { usePhoneStore } from '../phoneStore';
import { createRecordingPlayer } from './recordingPlayer';

/** Returns the player of a call's recording. It stops when the screen is left or a call begins. */
export function useRecordingPlayer(callId: string) {
  const isFocused = useIsFocused();
  const isOnCall = usePhoneStore(({ call }) => isLineBusy(call));
  const player = useMemo(() => createRecordingPlayer(() => callAction(getRecordingLinkAction, { callId })), [callId]);
  useEffect(() => (isFocused && !isOnCall ? player.stop : undefined), [player, isFocused, isOnCall]);
  return { player, playback: useStore(player.store), isOnCall };
}
