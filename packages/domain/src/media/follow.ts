import { z } from 'zod';
import { idParams, idSchema, route } from '../core/index.ts';

const share = z.number().min(0).max(1);

/** The part of the upright picture, from 0 to 1, that the close-up shows at `t` seconds. */
export const followViewSchema = z.object({ t: z.number(), x: share, y: share, w: share, h: share });
export type FollowView = z.infer<typeof followViewSchema>;

/** A tap on a horse: a moment of the ride, and a point of the whole upright picture. */
export const horseChoiceSchema = z.object({ t: z.number().min(0), x: share, y: share });
export type HorseChoice = z.infer<typeof horseChoiceSchema>;

export const closeUpSchema = z.object({
  state: z.enum(['pending', 'ready', 'none']),
  /** Empty unless it is ready. Between two views, the close-up moves evenly. */
  views: z.array(followViewSchema),
  /** The media key of the copy that `views` describes. Choosing another horse makes a new one. */
  key: idSchema.nullable(),
  /** Why there is none: the picture needs none, the owner's storage is full, or the work failed. */
  reason: z.enum(['not_needed', 'storage_full', 'failed']).nullable(),
  /** More than one horse was seen, so the rider may want to choose. */
  severalHorses: z.boolean(),
});
export type CloseUp = z.infer<typeof closeUpSchema>;

export const followApi = {
  closeUp: route({
    method: 'GET',
    path: '/rides/:id/follow',
    summary: 'Whether a ride has a close-up, and where it looks. Asking starts the work',
    access: 'user',
    params: idParams,
    /** An hour's views come to a megabyte, and a player needs none of them. */
    query: z.object({ views: z.stringbool().default(true) }),
    response: closeUpSchema,
  }),
  choose: route({
    method: 'PUT',
    path: '/rides/:id/follow',
    summary: 'Make the close-up again, following the horse at this point and time',
    access: 'rider',
    params: idParams,
    body: horseChoiceSchema,
    response: closeUpSchema,
  }),
};
