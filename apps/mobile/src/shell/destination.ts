// A link that is followed while signed out leads to its screen after signing in. It is kept on the
// device meanwhile, since a reload or a restart may come between.
import { getStateFromPath, type InitialState } from '@react-navigation/native';
import { Linking } from 'react-native';
import { sessions } from '../api/client';
import { vaultFor } from '../device/storage/vault';
import { linkRoot } from '../device/system/links';
import type { StackParams } from '../navigation/routes';
import { linkingFrom } from './linking';

/** Screens that are only the way in. Their `next` parameter names where it leads. */
const WAY_IN: readonly string[] = [
  'Welcome',
  'SignIn',
  'SignUp',
  'ForgotPassword',
  'ResetLink',
  'ResetPassword',
  'ServerAddress',
  'Terms',
  'ChooseRole',
] satisfies (keyof StackParams)[];

const kept = vaultFor('destination');
let destination: string | null = null;

function screensAt(path: string): InitialState | undefined {
  return getStateFromPath<StackParams>(path, linkingFrom('Tabs').config);
}

function destinationOf(link?: string | null): string | undefined {
  const path = link?.replace(/^(railside:\/\/|https?:\/\/[^/]*)|#.*/g, '');
  const screen = path ? screensAt(path)?.routes.at(-1) : undefined;
  if (!screen) return undefined;
  if (!WAY_IN.includes(screen.name)) return path;
  const { next } = (screen.params ?? {}) as { next?: unknown };
  return typeof next === 'string' ? `/${linkRoot ? `${linkRoot}/` : ''}${next}` : undefined;
}

async function keep(link?: string | null): Promise<void> {
  const path = destinationOf(link);
  if (!path) return;
  destination = path;
  await kept.write(path);
}

export async function restoreDestination(): Promise<void> {
  destination = await kept.read();
  await keep(await Linking.getInitialURL()).catch(console.warn);
}

/** Keeps a link that comes while the app is open and signed out. Call the result to stop. */
export function watchForLinks(): () => void {
  const links = Linking.addEventListener('url', ({ url }) => {
    if (!sessions.current()?.user.role) keep(url).catch(console.warn);
  });
  return () => links.remove();
}

export function screensAtDestination(): InitialState | undefined {
  return destination ? screensAt(destination) : undefined;
}

export function forgetDestination(): void {
  if (destination) kept.clear().catch(console.warn);
  destination = null;
}
