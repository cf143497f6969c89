export const languages = /* sql */ `
  alter table users add locale text check (length(locale) <= 35);
  alter table shops add language text not null default 'en' check (length(language) <= 35);
`;
