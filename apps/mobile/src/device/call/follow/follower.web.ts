import type { StartFollower } from './follower';

export const startFollower: StartFollower = async (onFault) => {
  const { BrowserFollower } = await import('./browserFollower');
  return new BrowserFollower(onFault);
};
