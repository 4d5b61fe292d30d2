export const privacy = {
  title: 'Privacidad',
  readers: {
    title: 'Tu nutricionista ve tus datos',
    text: 'Puede ver tu nombre, tu correo y todo lo que anotas: comidas, fotos, agua, medidas, check-ins, informes y mensajes. Deja de verlos cuando termina el vínculo.',
  },
  storage: {
    title: 'Dónde se guardan',
    text: 'En el servidor de Mi Plan que usa tu nutricionista, y en tu teléfono para que la app funcione sin conexión. No hay anuncios ni rastreadores.',
  },
  erasure: {
    title: 'Si eliminas tu cuenta',
    text: 'Se borran al instante tu plan, tus registros, tus archivos y tus mensajes. Durante 30 días solo quedan huellas cifradas de tu correo, tu contraseña y tus sesiones, para que tus otros teléfonos también se vacíen y tu contraseña abra una cuenta nueva, sin datos. Después se borran también.',
  },
  deletion: {
    label: 'Eliminar cuenta',
    hint: 'Borra todos tus datos y cierra la sesión',
    title: '¿Eliminar tu cuenta?',
    text: 'Se borra todo lo de {{email}}. No se puede deshacer.',
    word: 'Escribe DELETE para confirmar',
    wordHint: 'También sirve ELIMINAR.',
    wrongWord: 'Escribe DELETE o ELIMINAR para continuar.',
    confirm: 'Eliminar para siempre',
  },
  page: {
    open: 'Eliminar desde la web',
    openHint: 'Sirve aunque ya no tengas la app',
    title: 'Eliminar tu cuenta de Mi Plan',
    signIn: 'Primero, entra en tu cuenta',
    signInText: 'Así nadie más puede eliminarla. No necesitas la app.',
    doneTitle: 'Tu cuenta se eliminó',
    doneText: 'Tu plan, tus registros, tus archivos y tus mensajes ya no están en el servidor.',
  },
} as const;
