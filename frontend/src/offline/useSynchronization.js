import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { replayQueue } from './queue';
import { queryClient } from '../api/queryClient';
import { connectLiveEvents } from '../api/socket';
import { useConnectionStore, useIsOnline } from '../stores/connectionStore';
import { useSessionStore } from '../stores/sessionStore';

const REPLAY_INTERVAL_MS = 30_000;

// The default reachability check would contact a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

function handleNetworkState({ isConnected }) {
  const isOnline = isConnected !== false;
  useConnectionStore.setState({ isOnline });
  onlineManager.setOnline(isOnline);
}

function handleAppState(appState) {
  focusManager.setFocused(appState === 'active');
  if (appState !== 'active') return;
  // iOS delivers no network events to an app in the background.
  NetInfo.refresh();
  replayQueue();
}

function handleSocketConnect() {
  // Events that were published while the socket was disconnected are lost.
  queryClient.invalidateQueries({}, { cancelRefetch: false });
  replayQueue();
}

/** Keeps the read cache and the offline queue in sync with the server. */
export function useSynchronization() {
  const token = useSessionStore((state) => state.token);
  const isOnline = useIsOnline();

  useEffect(() => NetInfo.addEventListener(handleNetworkState), []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!token || !isOnline) return undefined;
    replayQueue();
    const replayTimer = setInterval(replayQueue, REPLAY_INTERVAL_MS);
    const disconnectLiveEvents = connectLiveEvents(token, handleSocketConnect);
    return () => {
      clearInterval(replayTimer);
      disconnectLiveEvents();
    };
  }, [token, isOnline]);
}
