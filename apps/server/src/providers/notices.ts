import type { ProviderDecision } from '@railside/domain/providers';
import type { Notice } from '../notifications/notify.ts';

export function decisionNotice(decision: ProviderDecision, reason: string): Notice {
  const texts: Record<ProviderDecision, ReturnType<Notice['text']>> = {
    approve: {
      en: ["You're approved", 'Set your prices, and riders can find you.'],
      es: ['Solicitud aprobada', 'Fija tus precios y los jinetes podrán encontrarte.'],
    },
    reject: {
      en: ['Your application was not approved', reason],
      es: ['Tu solicitud no fue aprobada', reason],
    },
    suspend: {
      en: ['Your profile is suspended', reason],
      es: ['Tu perfil está suspendido', reason],
    },
    reinstate: {
      en: ['Your profile is active again', 'You can take critiques and lessons.'],
      es: ['Tu perfil vuelve a estar activo', 'Ya puedes aceptar análisis y clases.'],
    },
  };
  return { data: { kind: 'provider_status' }, text: () => texts[decision] };
}
