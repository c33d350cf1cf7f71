import type { ReactElement } from 'react';
import { useLocation } from 'wouter';
import { Page } from '../../components/Page.tsx';
import { Segments } from '../../components/Segments.tsx';
import { Prices } from './Prices.tsx';
import { Terms } from './Terms.tsx';

const PARTS = ['prices', 'terms'] as const;

export function Settings(): ReactElement {
  const [location, navigate] = useLocation();
  const part = location === '/settings/terms' ? 'terms' : 'prices';
  const open = (other: string): void => navigate(`/settings/${other}`);
  return (
    <Page
      title="Settings"
      tools={<Segments label="Settings" options={PARTS} value={part} onChange={open} />}
    >
      {part === 'terms' ? <Terms /> : <Prices />}
    </Page>
  );
}
