export function BackupSettingsGroup() {
  return null;
}
