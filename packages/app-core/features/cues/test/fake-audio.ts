// Stands in for expo-audio. It follows the library's native source in what matters to the cues:
// play() never rewinds and can throw, sound starts a little after it is asked for, the system can
// pause a player, and only release() stops one.

const BYTES_PER_MS = 16;
const HEADER_BYTES = 44;
const LOAD_MS = 20;

export const device = {
  players: [] as FakePlayer[],
  /** The audio mode in force, or undefined before it has been set. */
  mode: undefined,
  /** The mode at each call of play(). */
  modesAtPlay: [],
  latencyMs: 0,
  /** While true, play() throws, as it does on iOS during a phone call. */
  onCall: false,
  reset() {
    Object.assign(device, {
      players: [],
      mode: undefined,
      modesAtPlay: [],
      latencyMs: 0,
      onCall: false,
    });
  },
};

class FakePlayer {
  isLoaded = false;
  released = false;
  seeks = [];
  bytes: Uint8Array;
  /** Each stretch of the file that reached the speaker, and the wall time at which it began. */
  private stretches: { fromMs: number; wallMs: number; untilWallMs: number }[] = [];
  private restingMs = 0;
  private listeners = new Set<(status) => void>();
  private endTimer;

  constructor(
    readonly uri: string,
    readonly options,
  ) {
    const { File } = require('expo-file-system');
    this.bytes = new File(uri).bytesSync();
    setTimeout(() => {
      this.isLoaded = true;
      this.emit({});
    }, LOAD_MS);
  }

  private get current() {
    return this.stretches.find(({ untilWallMs }) => untilWallMs === Infinity);
  }

  get paused() {
    return !this.current;
  }

  get currentTime() {
    const { current } = this;
    return (
      (current ? current.fromMs + Math.max(0, Date.now() - current.wallMs) : this.restingMs) / 1000
    );
  }

  play() {
    if (device.onCall) throw new Error('Session activation failed');
    device.modesAtPlay.push(device.mode);
    if (this.paused) this.soundFrom(this.restingMs, device.latencyMs);
  }

  pause() {
    this.restingMs = this.currentTime * 1000;
    if (this.current) this.current.untilWallMs = Date.now();
    clearTimeout(this.endTimer);
  }

  async seekTo(seconds, ...tolerances) {
    this.seeks.push({ wallMs: Date.now(), tolerances });
    const wasPlaying = !this.paused;
    this.pause();
    this.restingMs = seconds * 1000;
    if (wasPlaying) this.soundFrom(this.restingMs, device.latencyMs);
  }

  /** Falls behind by `ms`, as after a buffer underrun. */
  slip(ms) {
    this.pause();
    this.soundFrom(this.restingMs, ms);
  }

  /** The wall time at which this point of the file was heard, once for each time that it was. */
  heardAt(fileMs: number): number[] {
    return this.stretches.flatMap(({ fromMs, wallMs, untilWallMs }) => {
      const atMs = wallMs + fileMs - fromMs;
      return fileMs >= fromMs && atMs < untilWallMs && atMs <= Date.now() ? [atMs] : [];
    });
  }

  emit(status) {
    this.listeners.forEach((listener) =>
      listener({ error: null, didJustFinish: false, ...status }),
    );
  }

  addListener(_event, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  remove() {}

  release() {
    this.pause();
    this.released = true;
  }

  private soundFrom(fromMs, delayMs) {
    this.stretches.push({ fromMs, wallMs: Date.now() + delayMs, untilWallMs: Infinity });
    const leftMs = (this.bytes.length - HEADER_BYTES) / BYTES_PER_MS - fromMs;
    this.endTimer = setTimeout(() => {
      this.pause();
      this.emit({ didJustFinish: true });
    }, delayMs + leftMs);
  }
}

export const setAudioModeAsync = jest.fn(async (mode) => {
  await new Promise((resolve) => setTimeout(resolve, 5));
  device.mode = mode;
});

export const createAudioPlayer = jest.fn(({ uri }, options) => {
  const player = new FakePlayer(uri, options);
  device.players.push(player);
  return player;
});
