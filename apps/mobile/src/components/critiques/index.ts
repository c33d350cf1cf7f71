export { CritiqueList, CritiquesSection } from './CritiqueList';
export { CritiqueRow } from './CritiqueRow';
