/** Both steps of signing in can be repeated after a lost reply, and an ended session keeps its cause. */
export const signIn = /* sql */ `
  alter table sign_in_codes add asked_as uuid, add used_at timestamptz;

  create table ended_sessions (
    token_hash bytea primary key,
    cause text not null,
    ended_at timestamptz not null
  );
  create index on ended_sessions (ended_at);
`;
