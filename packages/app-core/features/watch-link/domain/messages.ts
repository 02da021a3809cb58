import { entitlementSchema } from '@workout-timer/catalog';
import * as v from 'valibot';

/** Carries text between the phone and the watch, with no word on whether it arrived. */
export type Link = {
  send(text: string): void;
  onMessage(listener: (text: string) => void): () => void;
};

// Only the watch asks, so a phone with no watch never uses the link.
const id = v.string();

export const requestSchema = v.variant('ask', [
  v.object({ id, ask: v.literal('pull') }),
  v.object({ id, ask: v.literal('push'), record: v.unknown() }),
]);

/** Every reply carries what the watch needs. One to a push also means that the record is stored. */
export const replySchema = v.object({
  replyTo: id,
  records: v.array(v.unknown()),
  entitlement: v.nullable(entitlementSchema),
});

export type Request = v.InferOutput<typeof requestSchema>;
export type Reply = v.InferOutput<typeof replySchema>;

/** Calls `listener` with each message that fits `schema`, and ignores the rest. */
export function listenFor<T>(
  link: Link,
  schema: v.GenericSchema<unknown, T>,
  listener: (message: T) => void,
): () => void {
  const textSchema = v.pipe(v.string(), v.parseJson(), schema);
  return link.onMessage((text) => {
    const message = v.safeParse(textSchema, text);
    if (message.success) listener(message.output);
  });
}
