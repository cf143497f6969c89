export const lighterWrites = /* sql */ `
  -- With room on its page, a changed repair needs no new index entries.
  alter table repairs set (fillfactor = 80);

  -- These are now kept by model. No release has stored any by kind and service.
  delete from replaced_prices;
  alter table replaced_prices rename items to by_model;
`;
