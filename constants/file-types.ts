export const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};
