/** Tells a browser's screen reader which language the page is in. A phone has nothing to be told. */
export const setDocumentLanguage: (language: string) => void = () => undefined;
