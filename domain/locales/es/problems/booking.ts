export const booking = {
  shop_unavailable: 'Este taller no acepta reservas por ahora.',
  kind_not_repaired: 'Este taller no repara ese tipo de dispositivo.',
  slot_unavailable: 'Esa hora ya pasó o está fuera del horario del taller. Elige otra.',
  repair_limit:
    'Has llegado al límite de {{count}} reparaciones activas. Recoge o cancela una para reservar otra.',
  already_booked: 'Este dispositivo ya tiene una reparación abierta.',
  not_in_warranty: 'Esa reparación no tiene garantía vigente en este taller. Reserva una nueva.',
  issue_too_short: 'Describe el problema con al menos {{count}} caracteres.',
  only_customers_book: 'Solo una cuenta de cliente puede reservar una reparación.',
  account_suspended: 'Tu cuenta no puede hacer nuevas reservas.',
  suspended_because: 'Tu cuenta no puede hacer nuevas reservas. Motivo: {{reason}}',
  not_your_record: 'Esa no es una de tus fichas de servicio.',
} as const;
