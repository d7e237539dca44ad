import type { IsoDate } from '../src/domain/dates';

/** The preview's URL parameters. Each is null when absent. */
export interface PreviewOptions {
  scenario: string | null;
  today: IsoDate | null;
  language: string | null;
  theme: string | null;
  fontScale: string | null;
  biometrics: string | null;
}

export function readPreviewOptions(url: URL): PreviewOptions {
  const { searchParams } = url;
  return {
    scenario: searchParams.get('scenario'),
    today: searchParams.get('today'),
    language: searchParams.get('language'),
    theme: searchParams.get('theme'),
    fontScale: searchParams.get('fontScale'),
    biometrics: searchParams.get('biometrics'),
  };
}
