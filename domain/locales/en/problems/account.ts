export const account = {
  signed_out: 'Sign in to continue.',
  wrong_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  role_fixed: 'Your role can’t change once you have a repair or a shop.',
  code_format: 'Enter the {{count}} digits from the e-mail.',
  name_needed: 'Enter your name.',
  code_just_sent: 'A code was sent a moment ago. $t(retry)',
  codes_to_address: 'Too many codes were sent to this address. $t(retry)',
  codes_from_network: 'Too many codes were asked for from this network. $t(retry)',
  guesses_at_address: 'Too many wrong codes. $t(retry)',
  guesses_from_network: 'Too many wrong codes came from this network. $t(retry)',
  deletion_changed: 'What this would do has changed, so nothing was deleted. Read it again first.',
  download_limit: 'Your data can be downloaded {{limit}} times an hour. $t(retry)',
} as const;
