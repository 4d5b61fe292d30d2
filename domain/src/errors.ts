import * as z from 'zod/mini';

/** Every refusal of the API, with its HTTP status. The app has a Spanish sentence for each. */
export const ERROR_STATUS = {
  invalid_input: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  password_required: 401,
  account_deleted: 401,
  no_care_link: 403,
  not_found: 404,
  invitation_unknown: 404,
  unknown_file: 404,
  care_link_mismatch: 409,
  already_linked: 409,
  invitation_for_another_address: 409,
  mail_unavailable: 409,
  invitation_gone: 410,
  link_gone: 410,
  too_large: 413,
  storage_quota: 413,
  unsupported_file: 415,
  weak_password: 422,
  future_date: 422,
  not_an_alternative: 422,
  water_day_limit: 422,
  invalid_plan: 422,
  throttled: 429,
  internal: 500,
  unavailable: 503,
  disk_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The code is open-ended here, so that an installed app understands a newer server's refusals. */
export const errorReply = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
