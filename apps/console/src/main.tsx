import './configureZod';
import './ui/global.css';

import { type Connection, systemClock } from '@civic/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { createQueryClient } from './createQueryClient';
import { expireSession } from './features/session/queries';
import { createAlarm } from './features/sos/live/alarm';
import { routes } from './routes';
import { ServicesContext } from './services';
import { ThemeProvider } from './ui/ThemeProvider';

const queryClient = createQueryClient();
const connection: Connection = { baseUrl: '', fetch, onInvalidSession: () => expireSession(queryClient) };
const router = createBrowserRouter(routes, { basename: '/console' });

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id=root');

createRoot(rootElement).render(
  <StrictMode>
    <ServicesContext value={{ connection, clock: systemClock, alarm: createAlarm() }}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <RouterProvider router={router} />
        </ThemeProvider>
      </QueryClientProvider>
    </ServicesContext>
  </StrictMode>,
);
