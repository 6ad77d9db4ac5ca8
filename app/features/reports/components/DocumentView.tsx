import { useMemo } from 'react';
import { WebView } from 'react-native-webview';
import type { DocumentViewProps } from './DocumentView.types';

export function DocumentView({ label, html }: DocumentViewProps) {
  const source = useMemo(() => ({ html }), [html]);
  return <WebView aria-label={label} source={source} javaScriptEnabled={false} />;
}
