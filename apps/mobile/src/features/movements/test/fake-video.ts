import { useState } from 'react';

export const players = [];

/** Starts with expo-video's defaults, and notes its settings each time it is told to play. */
function createPlayer(source) {
  const listeners = new Set<[string, (event) => void]>();
  const emit = (name, event) =>
    listeners.forEach(([wanted, listener]) => wanted === name && listener(event));
  return {
    source,
    status: 'loading',
    playing: false,
    muted: false,
    loop: false,
    audioMixingMode: 'auto',
    plays: [],
    addListener(name, listener) {
      const entry: [string, (event) => void] = [name, listener];
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    play() {
      const { audioMixingMode, muted, loop } = this;
      this.plays.push({ audioMixingMode, muted, loop });
      emit('playingChange', { isPlaying: (this.playing = true) });
    },
    pause() {
      emit('playingChange', { isPlaying: (this.playing = false) });
    },
    becomes(status) {
      emit('statusChange', { status: (this.status = status) });
    },
  };
}

export function useVideoPlayer(source, setUp) {
  return useState(() => {
    const player = createPlayer(source);
    setUp(player);
    players.push(player);
    return player;
  })[0];
}

export const VideoView = () => null;
