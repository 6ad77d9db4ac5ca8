import type { DocumentViewProps } from './DocumentView.types';

export function DocumentView({ label, html }: DocumentViewProps) {
  return <iframe title={label} srcDoc={html} sandbox="" style={{ flex: 1, border: 0 }} />;
}
