import * as z from 'zod/mini';

export const entitlementSchema = z.object({
  premium: z.boolean(),
  purchaseId: z.optional(z.string()),
  verifiedAt: z.optional(z.string()),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { premium: false };
