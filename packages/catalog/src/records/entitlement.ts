import * as v from 'valibot';
import { timestampSchema } from './fields';

export const products = ['monthly', 'yearly', 'lifetime'] as const;

export const entitlementSchema = v.object({
  active: v.boolean(),
  /** Absent until something has been bought. */
  product: v.optional(v.picklist(products)),
  expiresAt: v.optional(timestampSchema),
  checkedAt: timestampSchema,
});

export type Product = (typeof products)[number];
export type Entitlement = v.InferOutput<typeof entitlementSchema>;
