import { expect, test, vi } from 'vitest';
import { MemoryStorage } from '../journal/testing/memory';
import { tabShare } from './tabShare';
import { TRAY } from './tray';

test('an open tab keeps its videos to itself, and the next tab takes over a closed one’s', async () => {
  const storage = new MemoryStorage([['uploads/queue/a', 'from 0.1.0']]);
  const held = new Set<number>();
  const openTab = () =>
    tabShare(storage, async (share) => {
      if (held.has(share)) return null;
      held.add(share);
      return () => held.delete(share);
    });

  const [first, second] = [openTab(), openTab()];
  expect(await first.get('uploads/queue/a')).toBe('from 0.1.0');
  expect(await second.entries('uploads/')).toEqual([]);
  await first.set(TRAY, '[{"fileId":"one"}]');
  await second.set(TRAY, '[{"fileId":"two"}]');
  await second.set('uploads/queue/b', 'half sent');
  expect(await openTab().entries('uploads/')).toEqual([]);

  first.release();
  second.release();
  await vi.waitFor(() => expect(held.size).toBe(1));
  expect(Object.fromEntries(await openTab().entries(''))).toEqual({
    'uploads/queue/a': 'from 0.1.0',
    'uploads/queue/b': 'half sent',
    [TRAY]: '[{"fileId":"one"},{"fileId":"two"}]',
  });
});
