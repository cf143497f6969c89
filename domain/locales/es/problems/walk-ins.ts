export const walkIns = {
  contact_name_needed: 'Escribe el nombre del cliente.',
  shop_not_approved: 'Tu taller podrá registrar reparaciones cuando esté aprobado.',
  daily_walk_in_limit: 'Tu taller ya registró sus {{limit}} reparaciones del día. $t(retry)',
  not_past_customer: 'Esa persona no es cliente de tu taller. Vuelve a buscarla.',
  not_their_record: 'Esa no es una de las fichas de este cliente en tu taller.',
  no_contact: 'El taller ya no puede cambiar los datos de este cliente.',
  only_owner_erases: 'Solo el propietario del taller puede borrar los datos de un cliente.',
  entry_not_correctable:
    'El dispositivo y la avería solo se pueden corregir en una reparación de mostrador ya recibida.',
  too_late_to_void:
    'Un registro solo se puede anular antes de que empiece el trabajo o de que el cliente lo añada a su cuenta.',
  link_ended:
    'Este enlace ya no funciona. Puede que la reparación ya esté en una cuenta o tenga un enlace nuevo.',
  only_customers_claim:
    'Estás usando una cuenta de negocio. Solo una cuenta de cliente puede añadir una reparación.',
  claim_other_address:
    'El taller anotó otro correo para esta reparación. Inicia sesión con ese o pide al taller que lo corrija.',
  claim_past_limit:
    'Has llegado al límite de {{count}} reparaciones activas. Recoge o cancela una para añadir esta.',
} as const;
