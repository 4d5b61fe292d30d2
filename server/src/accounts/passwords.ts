import { hash, verify } from '@node-rs/argon2';
import { Refusal } from '../http/refusals';
import type { Services } from '../services';
import { refuseIfSpent, throttle, type Throttle } from './throttles';

export const hashPassword = (password: string): Promise<string> => hash(password);

export const wrongCredentials = () => new Refusal('wrong_credentials', 'The address or the password is wrong');

export const passwordThrottles = (caller: string, email: string): Throttle[] => [
  throttle('failuresByCaller', caller),
  throttle('failuresByAddress', email),
];

/** Takes as long without a stored hash as with one, so that timing does not tell who has an account. */
export async function isPassword(
  services: Services,
  limits: Throttle[],
  password: string,
  storedHash: string | null | undefined,
): Promise<boolean> {
  const matches = storedHash ? await verify(storedHash, password) : await hash(password).then(() => false);
  // Guesses sent all at once pass the first check together; by now the earlier ones have been counted.
  await refuseIfSpent(services, limits);
  return matches;
}
