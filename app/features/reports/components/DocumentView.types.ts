export interface DocumentViewProps {
  label: string;
  html: string;
}
