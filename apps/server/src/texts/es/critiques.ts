import type { critiques as english } from '../en/critiques.ts';

export const critiques: typeof english = {
  requested: {
    provider: {
      title: '{{rider}} pide un análisis',
      body: 'Responde antes del {{due}}. Ganas {{earned}}.',
    },
  },
  accepted: {
    rider: {
      title: '{{provider}} aceptó tu monta',
      body: 'Tu análisis llegará antes del {{due}}.',
    },
  },
  declined: {
    rider: {
      title: '{{provider}} rechazó tu solicitud',
      body: '«{{reason}}» Créditos devueltos: {{credits}}.',
    },
  },
  delivered: {
    rider: {
      title: 'Tu análisis está listo',
      body: 'Mira tu monta con {{provider}}.',
    },
  },
  unanswered: {
    rider: {
      title: 'Tu solicitud caducó',
      body: '{{provider}} no respondió a tiempo. Créditos devueltos: {{credits}}.',
    },
    provider: {
      title: 'Una solicitud caducó',
      body: 'La solicitud de {{rider}} no se respondió a tiempo.',
    },
  },
  undelivered: {
    rider: {
      title: 'Tu análisis caducó',
      body: '{{provider}} no lo envió a tiempo. Créditos devueltos: {{credits}}.',
    },
    provider: {
      title: 'Un análisis caducó',
      body: 'El análisis de {{rider}} no se envió a tiempo.',
    },
  },
  withdrawn: {
    provider: {
      title: '{{rider}} retiró su solicitud',
      body: 'Ya no está en tu cola.',
    },
  },
  handed_back: {
    rider: {
      title: '{{provider}} devolvió tu monta',
      body: '«{{reason}}» Créditos devueltos: {{credits}}.',
    },
  },
  blocked: {
    rider: {
      title: 'Se canceló tu análisis',
      body: '{{provider}} y tú ya no pueden trabajar juntos. Créditos devueltos: {{credits}}.',
    },
    provider: {
      title: 'Se canceló un análisis',
      body: '{{rider}} y tú ya no pueden trabajar juntos.',
    },
  },
  suspended: {
    rider: {
      title: 'Se canceló tu análisis',
      body: 'El profesional ya no está disponible. Créditos devueltos: {{credits}}.',
    },
  },
  provider_left: {
    rider: {
      title: 'Se canceló tu análisis',
      body: 'El profesional ya no está disponible. Créditos devueltos: {{credits}}.',
    },
  },
  duplicate: {
    rider: {
      title: 'Se canceló una solicitud repetida',
      body: '{{provider}} tenía esta monta dos veces y conserva una solicitud. Créditos devueltos: {{credits}}.',
    },
    provider: {
      title: 'Se canceló una solicitud repetida',
      body: '{{rider}} envió la misma monta dos veces. Conservas una solicitud.',
    },
  },
  rider_left: {
    provider: {
      title: 'Se canceló un análisis',
      body: 'El jinete cerró su cuenta.',
    },
  },
};
