export const team = {
  left_shop: 'Ya no formas parte del equipo de este taller.',
  on_team: 'Esa persona ya está en tu equipo.',
  invite_expired: 'Esta invitación ha vencido. Pide al propietario del taller que la reenvíe.',
  owner_needed: 'Un taller necesita un propietario. Cédeselo a alguien antes de irte.',
  team_limit:
    'Un equipo admite hasta {{count}} personas, contando las invitaciones. Anula una o quita a alguien primero.',
  invites_from_shop: 'Tu taller ya envió el máximo diario de invitaciones. $t(retry)',
  invites_to_address: 'Ya enviaste {{limit}} invitaciones a este correo en un día. $t(retry)',
} as const;
