import { z } from 'zod';
import {
  DISCIPLINES,
  disciplineSchema,
  idSchema,
  instantSchema,
  pageQuery,
} from '../core/index.ts';
import { storedDocumentSchema } from '../media/index.ts';

export const PROVIDER_KINDS = ['trainer', 'judge'] as const;
export type ProviderKind = (typeof PROVIDER_KINDS)[number];

export const PROVIDER_STATUSES = ['pending', 'approved', 'rejected', 'suspended'] as const;
export type ProviderStatus = (typeof PROVIDER_STATUSES)[number];

export const MIN_PRICE = 1;
export const MAX_PRICE = 500;
export const MIN_PROFILE_TEXT = 20;
export const MAX_PROFILE_TEXT = 2000;

export const priceSchema = z.int().min(MIN_PRICE).max(MAX_PRICE);

export const pricingSchema = z.object({ critiquePrice: priceSchema, livePricePer30: priceSchema });
export type Pricing = z.infer<typeof pricingSchema>;

const profileTextSchema = z.string().trim().min(MIN_PROFILE_TEXT).max(MAX_PROFILE_TEXT);

export const MAX_CERTIFICATES = 5;
export const MAX_CERTIFICATE_NAME = 200;

/** A document from `POST /documents`, with the name of its file if it had one. */
export const certificateSchema = storedDocumentSchema.extend({
  name: z.string().trim().max(MAX_CERTIFICATE_NAME),
});
export type Certificate = z.infer<typeof certificateSchema>;

export const applicationSchema = z.object({
  kind: z.enum(PROVIDER_KINDS),
  disciplines: z
    .array(disciplineSchema)
    .min(1)
    .max(DISCIPLINES.length)
    .overwrite((chosen) => DISCIPLINES.filter((discipline) => chosen.includes(discipline))),
  background: profileTextSchema,
  credentials: profileTextSchema,
  photoKey: idSchema,
  /** Left out, those of an earlier application stay. */
  certificates: z.array(certificateSchema).max(MAX_CERTIFICATES).optional(),
});
export type Application = z.infer<typeof applicationSchema>;

/** Kind and credentials are what the operator checked, so an approved provider cannot edit them. */
export const profileEditSchema = applicationSchema
  .pick({ disciplines: true, background: true, photoKey: true })
  .partial({ photoKey: true });
export type ProfileEdit = z.infer<typeof profileEditSchema>;

const profileSchema = z.object({
  /** The same as `userId`. */
  id: idSchema,
  userId: idSchema,
  displayName: z.string(),
  kind: z.enum(PROVIDER_KINDS),
  disciplines: z.array(disciplineSchema),
  background: z.string(),
  /** A path on this server, which needs no token. */
  photoUrl: z.string().nullable(),
  status: z.enum(PROVIDER_STATUSES),
  pricesSet: z.boolean(),
  /** 0 until the first review. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
});

/** A provider as riders see them: approved and priced. */
export const listedProviderSchema = profileSchema.extend({
  critiquePrice: z.int(),
  livePricePer30: z.int(),
});
export type ListedProvider = z.infer<typeof listedProviderSchema>;

/** A provider as they and the operator see it, at any stage. */
export const providerProfileSchema = profileSchema.extend({
  critiquePrice: z.int().nullable(),
  livePricePer30: z.int().nullable(),
  credentials: z.string(),
  certificates: z.array(certificateSchema),
  photoKey: z.string().nullable(),
  /** Why the provider was rejected or suspended. */
  statusReason: z.string().nullable(),
  appliedAt: instantSchema,
});
export type ProviderProfile = z.infer<typeof providerProfileSchema>;

/** A provider's own public page. It has no `url` while it is off. */
export const publicPageSchema = z.object({ url: z.string().nullable() });
export type PublicPage = z.infer<typeof publicPageSchema>;

const priceFilter = z.coerce.number<number>().int().min(MIN_PRICE).max(MAX_PRICE).optional();

export const MAX_NAME_SEARCH = 100;

export const providerSearchSchema = pageQuery.extend({
  /** Parts of a name, in any order, whatever their case and accents. */
  name: z.string().max(MAX_NAME_SEARCH).optional(),
  discipline: disciplineSchema.or(z.literal('').transform(() => undefined)).optional(),
  kind: z.enum(PROVIDER_KINDS).optional(),
  /** The most that a critique may cost. */
  maxPrice: priceFilter,
  /** The most that 30 live minutes may cost. */
  maxLivePrice: priceFilter,
});
export type ProviderSearch = z.output<typeof providerSearchSchema>;
export type ProviderFilters = Omit<ProviderSearch, 'cursor' | 'limit'>;
