export const salesImport = {};
