import { z } from 'zod';
import { idParams, idSchema, LANGUAGES, pageOf, route } from '../core/index.ts';
import {
  applicationSchema,
  listedProviderSchema,
  pricingSchema,
  profileEditSchema,
  providerProfileSchema,
  providerSearchSchema,
  publicPageSchema,
} from './schemas.ts';

const slugParams = z.object({ slug: z.string() });

export const providersApi = {
  search: route({
    method: 'GET',
    path: '/providers',
    summary: 'Approved, priced providers, best rated first',
    access: 'user',
    query: providerSearchSchema,
    response: pageOf(listedProviderSchema),
  }),
  get: route({
    method: 'GET',
    path: '/providers/:id',
    summary: "A listed provider's profile",
    access: 'user',
    params: idParams,
    response: listedProviderSchema,
  }),
  photo: route({
    method: 'GET',
    path: '/providers/:id/photo/:key',
    summary: "A provider's current photo, for whoever was given its address",
    access: 'public',
    params: idParams.extend({ key: idSchema }),
    query: z.object({ size: z.enum(['full', 'small']).default('full') }),
  }),
  mine: route({
    method: 'GET',
    path: '/me/provider',
    summary: 'Your own provider profile, or null before you apply',
    access: 'provider',
    response: z.object({ profile: providerProfileSchema.nullable() }),
  }),
  apply: route({
    method: 'PUT',
    path: '/me/application',
    summary: 'Apply, or apply again after a rejection',
    access: 'provider',
    body: applicationSchema,
    response: providerProfileSchema,
  }),
  edit: route({
    method: 'PUT',
    path: '/me/provider',
    summary: 'Edit your approved profile',
    access: 'provider',
    body: profileEditSchema,
    response: providerProfileSchema,
  }),
  setPrices: route({
    method: 'PUT',
    path: '/me/pricing',
    summary: 'Set your prices for new requests',
    access: 'provider',
    body: pricingSchema,
    response: providerProfileSchema,
  }),
  ownPage: route({
    method: 'GET',
    path: '/me/public-page',
    summary: "Your public page's address, if it is on",
    access: 'provider',
    response: publicPageSchema,
  }),
  turnPage: route({
    method: 'PUT',
    path: '/me/public-page',
    summary: 'Turn your public page on or off',
    access: 'provider',
    body: z.object({ on: z.boolean() }),
    response: publicPageSchema,
  }),
  page: route({
    method: 'GET',
    path: '/coach/:slug',
    summary: "A provider's public page, as HTML",
    access: 'public',
    params: slugParams,
    query: z.object({ lang: z.enum(LANGUAGES).optional() }),
  }),
  pagePicture: route({
    method: 'GET',
    path: '/coach/:slug/picture.jpg',
    summary: "The picture of a provider's public page, and of its link preview",
    access: 'public',
    params: slugParams,
  }),
};

/** A provider's photo as a small square, for lists and avatars. */
export function smallPhotoUrl({ photoUrl }: { photoUrl: string | null }): string | null {
  return photoUrl && `${photoUrl}?size=small`;
}
