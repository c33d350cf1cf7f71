// A browser needs neither provider, and they would put Reanimated in the first script.
export { Fragment as NativeRoot } from 'react';
