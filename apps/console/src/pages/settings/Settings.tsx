import type { ReactElement } from 'react';
import { Page } from '../../components/Page.tsx';
import { Prices } from './Prices.tsx';

export function Settings(): ReactElement {
  return (
    <Page title="Settings">
      <Prices />
    </Page>
  );
}
