export { buildServer as setup } from '../../../scripts/checkout.js';
