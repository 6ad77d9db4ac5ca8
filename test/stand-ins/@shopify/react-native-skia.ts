export { View as Canvas } from 'react-native';

/** Elements that draw nothing, for a test to find by type. */
export const [Group, Path] = ['SkiaGroup', 'SkiaPath'];
