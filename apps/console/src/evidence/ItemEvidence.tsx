import type { ItemKind } from '@railside/domain/wallet';
import type { ReactElement } from 'react';
import { CritiqueEvidence } from './CritiqueEvidence.tsx';
import { LessonEvidence } from './LessonEvidence.tsx';

export function ItemEvidence({ kind, id }: { kind: ItemKind; id: string }): ReactElement {
  return kind === 'critique' ? <CritiqueEvidence id={id} /> : <LessonEvidence id={id} />;
}
