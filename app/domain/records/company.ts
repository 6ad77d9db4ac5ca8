export interface Company {
  name: string;
  logoPath: string | null;
  timeZone: string;
  contactLine: string | null;
  licenseLine: string | null;
  createdAt: number;
}
