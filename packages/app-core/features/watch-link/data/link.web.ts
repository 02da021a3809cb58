import type { Link } from '../domain/messages';

const channel = new BroadcastChannel('workout-timer/watch-link');

/** Joins the phone app and the watch app when both are open in one browser. */
export const link: Link = {
  send: (text) => channel.postMessage(text),
  onMessage(listener) {
    const pass = (event: MessageEvent<string>) => listener(event.data);
    channel.addEventListener('message', pass);
    return () => channel.removeEventListener('message', pass);
  },
};
