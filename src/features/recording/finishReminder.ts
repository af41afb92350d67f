export function connectFinishReminder(_deps: object) {
  return {};
}
