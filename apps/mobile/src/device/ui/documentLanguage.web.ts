export function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}
