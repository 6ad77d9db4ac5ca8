import { WithSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { Loading } from '@/components/Loading';
import type { SkiaPadProps } from './SkiaPad';

// As one of Metro's assets, Skia's engine is served with the app, in development and in an export alike.
const ENGINE = { locateFile: () => Asset.fromModule(canvasKit).uri };

const loadPad = async () => ({ default: (await import('./SkiaPad')).SkiaPad });

export function DrawingPad(props: SkiaPadProps) {
  return <WithSkiaWeb opts={ENGINE} getComponent={loadPad} componentProps={props} fallback={<Loading />} />;
}
