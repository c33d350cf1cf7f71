async function share(url: string): Promise<void> {
  try {
    await navigator.share({ url });
  } catch (error) {
    // A browser reports a closed share sheet as a failure.
    if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
  }
}

export const shareLink = 'share' in navigator ? share : null;

export async function openPage(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}
