export function usePhotoUpkeep(): void {}
