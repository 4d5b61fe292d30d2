export const reminders = {
  title: 'Notificaciones',
  privacy: 'Los recordatorios se programan en este teléfono y su texto no muestra datos de salud.',
  checkIn: {
    section: 'Check-in',
    name: 'Recordatorio del check-in',
    hint: 'Uno al día. No llega si ya respondiste.',
    hour: 'Hora del check-in',
    title: '¿Cómo estás hoy?',
    body: 'Toca para responder.',
  },
  metrics: {
    section: 'Seguimiento',
    name: 'Recordatorio de seguimiento',
    hint: 'Como mucho uno al día, según la frecuencia de cada medida.',
    hour: 'Hora del seguimiento',
    title: 'Mi Plan',
    body: 'Hoy tienes algo por anotar.',
  },
  hourIs: '{{label}}: {{time}}',
  next: 'Próximo aviso: {{day}}',
  tracking: {
    label: 'Medidas y frecuencia',
    count_zero: 'No sigues ninguna, así que no habrá avisos',
    count_one: 'Sigues {{count}} medida',
    count_other: 'Sigues {{count}} medidas',
  },
  denied: {
    text: 'Los recordatorios están apagados',
    detail: 'El teléfono no permite las notificaciones de Mi Plan.',
    action: 'Abrir ajustes',
  },
  unavailable: {
    title: 'Aquí no hay recordatorios',
    text: 'Solo la app instalada en el teléfono puede avisarte. En esta versión, el check-in te espera cada día en Hoy.',
  },
  failed: 'El teléfono no pudo programar los recordatorios. Mi Plan lo volverá a intentar.',
} as const;
