import { sendMessage, watchEvents } from 'react-native-wear-connectivity';
import type { Link } from '../domain/messages';

// The library calls neither callback when the other side is paired but out of range, and success
// means only that the message left. The reply is the one sign that counts.
const ignore = () => {};

export const link: Link = {
  send: (text) => sendMessage({ text }, ignore, ignore),
  onMessage(listener) {
    const stop = watchEvents.on('message', ({ text }: { text: string }) => listener(text));
    return () => stop();
  },
};
