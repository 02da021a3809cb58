import type { Page } from '@playwright/test';

/** Wall-clock times. */
type Recording = { beeps: Record<string, number[]>; buzzes: number[] };

export type Listener = Recording & {
  context: AudioContext;
  /** A node whose beeps are recorded under `name`. What the app plays goes to "app". */
  earFor: (name: string) => AudioNode;
};

declare global {
  interface Window {
    listener: Listener;
  }
}

// Runs on the audio thread, so a blocked page cannot delay what it reports.
const EAR = `
  registerProcessor('ear', class extends AudioWorkletProcessor {
    quietSince = -Infinity;
    process([[samples = []]]) {
      samples.forEach((sample, index) => {
        if (Math.abs(sample) < 0.1) return;
        const frame = currentFrame + index;
        const isOnset = frame - this.quietSince > 0.15 * sampleRate;
        if (isOnset) this.port.postMessage(Date.now() + (index / sampleRate) * 1000);
        this.quietSince = frame;
      });
      return true;
    }
  });`;

/** From the next page load on, records each beep in the samples that are played, and each buzz. */
export async function listen(page: Page): Promise<() => Promise<Recording>> {
  await page.addInitScript(async (source) => {
    const context = new AudioContext();
    await context.audioWorklet.addModule(
      URL.createObjectURL(new Blob([source], { type: 'text/javascript' })),
    );
    const recording: Recording = { beeps: {}, buzzes: [] };
    const earFor = (name: string) => {
      const ear = new AudioWorkletNode(context, 'ear');
      const beeps: number[] = (recording.beeps[name] = []);
      ear.port.onmessage = ({ data }) => beeps.push(data);
      ear.connect(context.destination);
      return ear;
    };
    window.listener = { ...recording, context, earFor };

    const appEar = earFor('app');
    window.Audio = new Proxy(Audio, {
      construct(Element, [uri]) {
        const element = new Element(uri);
        context.createMediaElementSource(element).connect(appEar);
        return element;
      },
    });
    navigator.vibrate = () => recording.buzzes.push(Date.now()) > 0;
    addEventListener('pointerdown', () => context.resume(), true);
  }, EAR);

  return () =>
    page.evaluate(() => ({ beeps: window.listener.beeps, buzzes: window.listener.buzzes }));
}
