export function ChatKeeper() {
  return null;
}
