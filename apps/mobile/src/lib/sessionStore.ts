export * from '@railside/client/api';
