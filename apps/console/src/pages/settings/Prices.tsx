import type { RouteResponse } from '@railside/domain/core';
import { operatorApi } from '@railside/domain/operator';
import { MAX_INSTRUCTIONS, parsePrice } from '@railside/domain/orders';
import { majorUnits, moneyText } from '@railside/domain/payouts';
import { CREDIT_PACKS, providerEarning } from '@railside/domain/wallet';
import type { ReactElement } from 'react';
import { useRoute } from '../../api/queries.ts';
import { Loaded } from '../../components/Loaded.tsx';
import { TranslationFields } from '../../components/TranslationFields.tsx';
import { useDraft } from '../../useDraft.ts';
import { SaveDraft } from './SaveDraft.tsx';

function PriceForm({
  saved,
}: {
  saved: RouteResponse<typeof operatorApi.priceList>;
}): ReactElement {
  const { currency, creditValueMinor } = saved;
  const money = (amountMinor: number): string => moneyText({ amountMinor, currency });
  const draft = useDraft(`prices.${currency}`, {
    instructions: saved.instructions,
    typed: Object.fromEntries(
      saved.prices.map(({ packId, amountMinor }) => [packId, majorUnits(amountMinor, currency)]),
    ),
  });
  const { instructions, typed } = draft.value;
  const packs = CREDIT_PACKS.map(({ id, credits }) => {
    const text = typed[id] ?? '';
    const amountMinor = parsePrice(text, currency);
    const cost = providerEarning(credits) * creditValueMinor;
    return { id, credits, text, amountMinor, cost, wrong: !amountMinor && text.trim() !== '' };
  });
  const prices = packs.flatMap(({ id, credits, amountMinor }) =>
    amountMinor ? [{ packId: id, credits, amountMinor }] : [],
  );
  const offer = prices.map(({ credits, amountMinor }) => `${credits} for ${money(amountMinor)}`);

  return (
    <section className="card stack">
      <h2>Pack prices</h2>
      <p className="quiet">
        Riders order these in the web app, and pay you directly. A pack with no price is not on
        sale.
      </p>
      <div className="tiles">
        {packs.map(({ id, credits, text, amountMinor, cost, wrong }) => (
          <label key={id}>
            {credits} credits, in {currency}
            <input
              inputMode="decimal"
              value={text}
              aria-invalid={wrong}
              onChange={({ currentTarget }) =>
                draft.edit({ typed: { ...typed, [id]: currentTarget.value } })
              }
            />
            <small className={wrong || (amountMinor ?? cost) < cost ? 'problem' : undefined}>
              {wrong
                ? `Write it like ${majorUnits(credits * creditValueMinor, currency)}`
                : `Providers earn ${money(cost)}`}
            </small>
          </label>
        ))}
      </div>
      <h2>Payment instructions</h2>
      <p className="quiet">
        Say where to pay and how soon you confirm. The app adds the amount and the reference. One
        language is enough.
      </p>
      <TranslationFields
        label="How to pay"
        rows={5}
        maxLength={MAX_INSTRUCTIONS}
        value={instructions}
        onChange={(value) => draft.edit({ instructions: value })}
      />
      <SaveDraft
        draft={draft}
        problem={packs.some(({ wrong }) => wrong) && 'Correct the prices to save them.'}
        label="Save prices"
        title={prices.length > 0 ? 'Sell these packs?' : 'Take no new orders?'}
        effect={`${offer.join(', ') || 'Nothing is on sale'}. Waiting orders keep their price, and show these instructions.`}
        perform={({ send }) =>
          send(operatorApi.setPriceList, { body: { currency, prices, instructions } })
        }
      />
    </section>
  );
}

export function Prices(): ReactElement {
  const query = useRoute(operatorApi.priceList, {});
  return <Loaded query={query}>{(saved) => <PriceForm saved={saved} />}</Loaded>;
}
