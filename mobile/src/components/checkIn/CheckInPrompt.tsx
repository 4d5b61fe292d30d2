export function CheckInPrompt() {
  return null;
}
