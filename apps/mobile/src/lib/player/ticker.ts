export * from '@railside/client/player';
