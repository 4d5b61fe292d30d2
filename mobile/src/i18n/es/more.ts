export const more = {
  withProfessional: 'Tu nutricionista: {{name}}',
  sections: { records: 'Tu seguimiento', settings: 'Cuenta y ajustes' },
  rows: {
    profile: { label: 'Perfil', hint: 'Tu nombre y tu contraseña' },
    checkIn: { label: 'Check-in', hint: 'Tu ánimo, energía y descanso de hoy' },
    history: { label: 'Historial de check-ins', hint: 'Lo que anotaste otros días' },
    routine: { label: 'Rutina', hint: 'Tus ejercicios, con sus vídeos' },
    reports: { label: 'Informes', hint: 'Análisis y lecturas de báscula' },
    notifications: { label: 'Notificaciones', hint: 'Los recordatorios de este teléfono' },
    privacy: { label: 'Privacidad', hint: 'Quién ve tus datos y cómo eliminarlos' },
    notice: { label: 'Aviso', hint: 'Qué hacer en una emergencia' },
  },
  notice: {
    emergency: {
      title: 'En una emergencia',
      text: 'Llama a los servicios de emergencia de tu país o ve a urgencias. No esperes una respuesta en el chat: nadie lo atiende las 24 horas.',
    },
    device: {
      title: 'No es un producto sanitario',
      text: 'Mi Plan no es un dispositivo médico. No diagnostica, no trata y no da consejos de salud.',
    },
    plan: {
      title: 'Tu plan es de tu nutricionista',
      text: 'Las comidas, las alternativas y la rutina las escribe tu nutricionista, que es responsable de ellas. Si tienes dudas, escríbele en el chat.',
    },
  },
} as const;
