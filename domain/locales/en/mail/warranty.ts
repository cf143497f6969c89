export const warrantyMail = {
  heading: 'Your warranty ends soon',
  body: 'The warranty from {{shop}} on the repair of your {{device}} runs until {{date}}. If the fault is back, report it by then. If all is well, there is nothing to do.',
  button: 'View the record or report a problem',
} as const;
