export function PaySettingsGroup() {
  return null;
}
