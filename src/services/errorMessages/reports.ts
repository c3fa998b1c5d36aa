export const REPORTS_ERROR_MESSAGES = {
  export_too_large: 'This is too much for one file. Choose a shorter period or one team.',
};
