import { expect, test } from 'vitest';
import { BAY, paint, through } from '../testing/index.ts';
import { Background } from './background.ts';
import { blankPicture } from './picture.ts';

test('the place that a horse has left is forgotten, however many boxes cover it', () => {
  const horse = { kind: 'horse', colour: BAY, at: through([0, 0.5, 0.7, 0.15]) } as const;
  const background = new Background(paint({ figures: [horse] }, 0));
  const empty = blankPicture(background.picture);
  empty.data.set(paint({ figures: [] }, 0).data);

  expect(background.compare(empty)).toBeGreaterThan(0);
  for (const x of [130, 135]) background.replace(empty, { x, y: 90, w: 60, h: 45 });
  expect(background.compare(empty)).toBe(0);
});
