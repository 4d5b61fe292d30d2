import { LIMITS } from '@miplan/domain/limits';
import { i18n } from '@/i18n';

/** What is wrong with a typed password whatever the account, or null. */
export function passwordFault(password: string): string | null {
  const { max } = LIMITS.passwordChars;
  if (!password) return i18n.t('signIn.noPassword', { ns: 'account' });
  return password.length > max ? i18n.t('signIn.longPassword', { ns: 'account', max }) : null;
}
