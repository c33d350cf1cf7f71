/** What comes before a screen's path in a link. */
export const linkRoot: string | undefined = undefined;
