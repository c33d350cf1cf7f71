import { critiquesApi } from '@railside/domain/critiques';
import type { Page } from '@playwright/test';
import { TEST_SUMMARY } from '../../apps/server/src/testing/critiques.ts';
import { button, shown } from '../support/controls.ts';
import {
  crashAndReopen,
  critiqueAt,
  finishAndSend,
  narrateUntil,
  narrationSeconds,
} from '../support/critiques.ts';
import { expect, test } from '../support/fixtures.ts';

/** A microphone that hears a tone swell and fade four times a second, and never fall quiet. */
function talkWithoutPause(page: Page): Promise<unknown> {
  return page.context().addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const out = context.createMediaStreamDestination();
      const level = new GainNode(context, { gain: 0.5 });
      const [tone, syllables] = [220, 4].map(
        (frequency) => new OscillatorNode(context, { frequency }),
      );
      tone?.connect(level).connect(out);
      syllables?.connect(new GainNode(context, { gain: 0.4 })).connect(level.gain);
      tone?.start();
      syllables?.start();
      return out.stream;
    };
  });
}

for (const [sound, seconds, prepare] of [
  ['speech with pauses', 36, undefined],
  ['fluent speech', 70, talkWithoutPause],
] as const) {
  test(`a page killed after ${seconds} s of ${sound} loses under 5 s`, async ({ server, open }) => {
    const { rider, provider, id } = await critiqueAt(server, 'accepted', { seconds: 90 });
    const params = { id };
    const killed = await open(provider, `/app/critiques/${id}/studio`, { prepare });
    await button(killed, 'Record voice').click();
    await button(killed, 'Play').click();
    await narrateUntil(killed, seconds);
    const spoken = await narrationSeconds(killed);

    const page = await crashAndReopen(killed, provider);
    await finishAndSend(page, TEST_SUMMARY);
    await expect(shown(page, 'Delivered')).toBeVisible();
    const { durationSec } = await rider.call(critiquesApi.narration, { params });
    console.log(`${sound}: killed after ${spoken} s, and the rider got ${durationSec} s`);
    expect(spoken + 1 - durationSec).toBeLessThan(5);
  });
}
