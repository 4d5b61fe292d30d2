import type { ErrorCode } from '@miplan/domain/errors';

const INVALID_INVITATION = 'Esta invitación no es válida; pide una nueva a tu nutricionista.';
const SERVER_TROUBLE = 'El servidor no puede atenderte ahora. Inténtalo de nuevo en un momento.';

export const errors = {
  invalid_input: 'El servidor no aceptó estos datos.',
  unauthorized: 'Tu sesión terminó. Entra de nuevo.',
  wrong_credentials: 'El correo o la contraseña no son correctos.',
  password_required: 'Escribe también la contraseña de tu cuenta.',
  account_deleted: 'Esta cuenta se eliminó.',
  no_care_link: 'Ya no tienes un vínculo con tu nutricionista.',
  not_found: 'Ya no está en tu plan.',
  invitation_unknown: INVALID_INVITATION,
  invitation_gone: INVALID_INVITATION,
  care_link_mismatch: 'Lo anotaste para tu nutricionista anterior.',
  already_linked: 'Tu cuenta ya está vinculada con otro nutricionista.',
  invitation_for_another_address: 'Esta invitación es para otro correo electrónico.',
  mail_unavailable: 'Este servidor no envía enlaces. Entra con tu contraseña.',
  link_gone: 'Este enlace ya se usó o caducó. Pide uno nuevo.',
  too_large: 'El archivo es demasiado grande.',
  storage_quota: 'Llegaste al límite de espacio para archivos.',
  unsupported_file: 'No se puede usar este tipo de archivo.',
  weak_password: 'La contraseña necesita al menos 8 caracteres.',
  future_date: 'Esa fecha todavía no ha llegado. Revisa la fecha de tu teléfono.',
  not_an_alternative: 'Ese plato no es una alternativa de esta comida.',
  water_day_limit: 'Ese día ya llegó al máximo de agua que se puede anotar.',
  unknown_file: 'El archivo no llegó al servidor.',
  invalid_plan: 'El plan tiene un error.',
  throttled: 'Demasiados intentos. Espera unos minutos y vuelve a probar.',
  internal: SERVER_TROUBLE,
  unavailable: SERVER_TROUBLE,
  disk_full: SERVER_TROUBLE,
  offline: 'No hay conexión con el servidor. Inténtalo de nuevo.',
  phone_storage: 'No se pudo guardar en este teléfono. Libera espacio y vuelve a intentarlo.',
  unreadable: 'No se pudo abrir esa imagen. Prueba con una foto JPEG, PNG o WebP.',
  tooManyPixels: 'Esa imagen es demasiado grande. El máximo es de 110 megapíxeles.',
  other: 'El servidor no lo aceptó.',
} as const satisfies Record<ErrorCode, string> & Record<string, string>;
