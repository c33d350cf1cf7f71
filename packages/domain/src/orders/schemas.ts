import { z } from 'zod';
import { personSchema } from '../accounts/index.ts';
import { idSchema, instantSchema, translationsSchema } from '../core/index.ts';
import { CREDIT_PACKS, packSchema } from '../wallet/index.ts';

export const ORDER_STATUSES = ['waiting', 'paid', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const MAX_INSTRUCTIONS = 2000;
export const MAX_PACK_PRICE_MINOR = 100_000_000_000;
export const MAX_ORDERS_A_DAY = 20;
/** How long a rider is shown an order that the operator cancelled. */
export const CANCELLED_SHOWN_DAYS = 14;

export const packPriceSchema = z.object({
  packId: z.enum(CREDIT_PACKS.map(({ id }) => id)),
  amountMinor: z.int().min(1).max(MAX_PACK_PRICE_MINOR),
});
export type PackPrice = z.infer<typeof packPriceSchema>;

/** A pack with no price is not on sale. */
export const priceListSchema = z.object({
  currency: z.string().length(3),
  prices: z.array(packPriceSchema).max(CREDIT_PACKS.length),
  instructions: translationsSchema(MAX_INSTRUCTIONS),
});
export type PriceList = z.infer<typeof priceListSchema>;

/** The pack, with the price that the rider saw. */
export const newOrderSchema = packPriceSchema.extend({ currency: z.string().length(3) });
export type NewOrder = z.infer<typeof newOrderSchema>;

export const orderSchema = z.object({
  id: idSchema,
  reference: z.string(),
  packId: z.string(),
  credits: z.int(),
  amountMinor: z.int(),
  currency: z.string(),
  status: z.enum(ORDER_STATUSES),
  /** Why the operator cancelled it. */
  reason: z.string().nullable(),
  createdAt: instantSchema,
  closedAt: instantSchema.nullable(),
});
export type Order = z.infer<typeof orderSchema>;

export const shopSchema = z.object({
  packs: z.array(packSchema.extend({ amountMinor: z.int(), currency: z.string() })),
  /** Those that wait for payment, and those that the operator has lately cancelled. */
  orders: z.array(orderSchema.extend({ instructions: priceListSchema.shape.instructions })),
});
export type Shop = z.infer<typeof shopSchema>;

export const orderCaseSchema = orderSchema.extend({
  rider: personSchema,
  /** Null once the account is deleted. */
  email: z.string().nullable(),
});
export type OrderCase = z.infer<typeof orderCaseSchema>;
