export const RUN_TABLES = '';
