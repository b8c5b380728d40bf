export type { Language } from '@takhti/domain';
export { dotted } from './dotted';
export { i18n, setLanguage } from './i18n';
export { useFormat } from './useFormat';
export { useProblemText } from './useProblemText';
