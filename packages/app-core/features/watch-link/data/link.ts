import type { Link } from '../domain/messages';

/** An iPhone pairs with no Wear OS watch, and the library fails to load there. */
export const link: Link = { send() {}, onMessage: () => () => {} };
