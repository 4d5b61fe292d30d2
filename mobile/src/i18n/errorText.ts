import { i18n } from '.';
import { errors } from './es/errors';

const isKnown = (code: string): code is keyof typeof errors => Object.hasOwn(errors, code);

/** The sentence for one of the API's error codes, or for one of the phone's own failures. */
export const errorText = (code: string): string => i18n.t(isKnown(code) ? code : 'other', { ns: 'errors' });
