export * from '@railside/client/state';
