export function SharedFileCatcher() {
  return null;
}
