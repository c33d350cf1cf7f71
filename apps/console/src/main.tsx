import '@fontsource/inter/latin-400.css';
import '@fontsource/inter/latin-600.css';
import '@fontsource/inter/latin-700.css';
import './styles/base.css';
import './styles/parts.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Router } from 'wouter';
import { useHashLocation } from 'wouter/use-hash-location';
import { App } from './App.tsx';
import { sessions } from './api/client.ts';
import { queryClient } from './api/queries.ts';
import { dropStrayClick } from './doubleClicks.ts';

const root = document.getElementById('root');
if (!root) throw new Error('index.html has no #root element.');

document.addEventListener('click', dropStrayClick, { capture: true });
sessions.restore().catch(reportError);

createRoot(root).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <Router hook={useHashLocation}>
        <App />
      </Router>
    </QueryClientProvider>
  </StrictMode>,
);
