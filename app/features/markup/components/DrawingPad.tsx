export { SkiaPad as DrawingPad } from './SkiaPad';
