import { critiquesApi, type CritiqueVideo } from '@railside/domain/critiques';
import type { ReactElement } from 'react';
import { useRoute } from '../api/queries.ts';
import { Facts } from '../components/Facts.tsx';
import { Loaded } from '../components/Loaded.tsx';
import { Status } from '../components/Status.tsx';
import { formatInstant } from '../format.ts';
import { CritiquePlayback } from './CritiquePlayback.tsx';

function Narrated({ id, video }: { id: string; video: CritiqueVideo }): ReactElement {
  const query = useRoute(critiquesApi.narration, { params: { id } });
  return (
    <Loaded query={query}>
      {(narration) => <CritiquePlayback video={video} narration={narration} />}
    </Loaded>
  );
}

export function CritiqueEvidence({ id }: { id: string }): ReactElement {
  const query = useRoute(critiquesApi.get, { params: { id } });
  return (
    <Loaded query={query}>
      {(critique) => (
        <section className="card split">
          {critique.video && critique.deliveredAt ? (
            <Narrated id={id} video={critique.video} />
          ) : (
            <p className="empty">
              {critique.deliveredAt
                ? 'The ride has been deleted, so there is no playback.'
                : 'No critique has been delivered, so there is no playback.'}
            </p>
          )}
          <Facts
            facts={{
              Critique: <Status status={critique.status} />,
              Price: `${critique.priceCredits} credits`,
              Delivered: critique.deliveredAt && formatInstant(critique.deliveredAt),
              "Rider's questions": critique.questions || null,
              Summary: critique.summary,
              'Work on next': critique.homework.join('\n') || null,
            }}
          />
        </section>
      )}
    </Loaded>
  );
}
