/** Has a browser ask before its page is closed or reloaded. A phone gives an app no such say. */
export const useUnloadWarning: (active: boolean) => void = () => undefined;
