export const linkRoot = 'app';
