/** A listing this old is derived again before a search reads its timetable. */
export const bookableDays = /* sql */ `
  alter table shops add column day_minutes integer[] not null default '{}';
  update shops set derived_at = 'epoch';
`;
