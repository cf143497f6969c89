export const needs = /* sql */ `
  alter table repairs add column service text, add column shown_price jsonb;
`;
