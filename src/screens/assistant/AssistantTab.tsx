export function AssistantTab() {
  return null;
}
