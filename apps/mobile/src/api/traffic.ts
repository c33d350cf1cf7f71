import { Store } from '@railside/client/state';
import { http } from './client';

const traffic = new Store({ inFlight: 0 });

function count(change: number): void {
  traffic.patch({ inFlight: traffic.get().inFlight + change });
}

http.interceptors.request.use((config) => {
  count(1);
  return config;
});
http.interceptors.response.use(
  (response) => {
    count(-1);
    return response;
  },
  (error: unknown) => {
    count(-1);
    throw error;
  },
);

/** Calls back once no request has been in flight for `quietMs`. Call the result to stop waiting. */
export function onceRequestsSettle(quietMs: number, onSettled: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = traffic.subscribe(wait);

  function stop(): void {
    clearTimeout(timer);
    unsubscribe();
  }

  function wait(): void {
    clearTimeout(timer);
    if (traffic.get().inFlight > 0) return;
    timer = setTimeout(() => {
      stop();
      onSettled();
    }, quietMs);
  }

  wait();
  return stop;
}
