import { randomUUID } from 'node:crypto';
import type { Discipline } from '@railside/domain/core';
import type { Context } from '../platform/context.ts';
import { recordsOf, type Stored } from '../records/index.ts';
import { horseKey, labelHorses, REMOVED_HORSE, removedHorseId } from './identity.ts';

/** A rider's horses as a file names them, and the new ones that its rows need. */
export class Stable {
  /** In the order in which the file first names them. */
  readonly added: { id: string; name: string }[] = [];
  readonly disciplines = new Map<string, Discipline | undefined>();
  private readonly ids = new Map<string, string>();
  private readonly names = new Map<string, string>();

  constructor(ownerId: string, horses: Stored<'horse'>[]) {
    this.ids.set(horseKey(REMOVED_HORSE), removedHorseId(ownerId));
    for (const [label, { id, name, discipline }] of labelHorses(horses)) {
      this.ids.set(horseKey(label), id);
      this.names.set(id, name);
      this.disciplines.set(horseKey(label), discipline ?? undefined);
    }
  }

  static async of(ctx: Context, ownerId: string): Promise<Stable> {
    return new Stable(ownerId, await recordsOf(ctx, ownerId, 'horse'));
  }

  find(name: string | null): string | undefined {
    return name ? this.ids.get(horseKey(name)) : undefined;
  }

  nameOf(horseId: string | null | undefined): string | null {
    return horseId ? (this.names.get(horseId) ?? REMOVED_HORSE) : null;
  }

  /** The horse's own name, as a namesake's number may have moved since the file was written. */
  ownName(name: string | null): string | null {
    return this.nameOf(this.find(name)) ?? name;
  }

  /** Remembers that a name in the file is that of a horse which has since been renamed or deleted. */
  alias(name: string | null, horseId: string | null | undefined): void {
    if (name && horseId && !this.find(name)) this.ids.set(horseKey(name), horseId);
  }

  findOrAdd(name: string | null): string | null {
    if (!name) return null;
    const known = this.find(name);
    if (known) return known;
    const horse = { id: randomUUID(), name };
    this.ids.set(horseKey(name), horse.id);
    this.names.set(horse.id, horse.name);
    this.added.push(horse);
    return horse.id;
  }
}
