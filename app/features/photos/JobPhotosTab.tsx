export function JobPhotosTab() {
  return null;
}
