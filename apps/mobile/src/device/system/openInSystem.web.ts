/** A download leaves the page, and any call on it, as it is. */
export async function openInSystem(url: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: '' }).click();
}
