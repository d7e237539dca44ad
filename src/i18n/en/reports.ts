import type { Translations } from '../pt-BR';

export const reports: Translations['reports'] = {
  title: 'Reports',
  units: {
    month: 'Monthly',
    year: 'Annual',
  },
  preview: 'Report preview',
  share: 'Share PDF',
  print: 'Open PDF to print',
  generating: 'Creating the PDF…',
  saved: 'PDF saved',
  missingTaxId: '**Add your {{name}}**',
  fillEmptyMonths_one: '**Fill in the blank month**',
  fillEmptyMonths_other: '**Fill in {{count}} blank months**',
  declaration: {
    title: 'Declaration for {{year}}',
    excess: 'Over the limit',
    deadline: 'DASN-SIMEI · by {{date}}',
  },
  noViewer: {
    title: 'No app on this phone opens PDFs',
    message: 'Share or save the PDF to print it from another device.',
  },
  failure: {
    generate: 'Could not create the PDF',
    save: 'Could not save the PDF',
    share: 'Could not share the PDF',
    print: 'Could not open the PDF',
    message: 'Your records have not changed. Check that the phone has free space and try again.',
  },
};
