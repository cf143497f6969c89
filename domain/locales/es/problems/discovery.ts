export const discovery = {
  latitude_range: 'La latitud va de -90 a 90.',
  longitude_range: 'La longitud va de -180 a 180.',
  half_position: 'Indica lat y lng a la vez.',
  distance_range: 'La distancia debe ser mayor que 0 y no superar los {{count}} km.',
  min_rating_range: 'La valoración va de 1 a 5.',
  place_needed: 'Elige primero un lugar: este orden compara los talleres de la zona.',
  bounds_reversed: 'El sur no puede quedar por encima del norte.',
  coordinates_format: 'Escribe una latitud y una longitud, como 40.4168, -3.7038.',
  link_without_coordinates:
    'Ese enlace no contiene coordenadas. Ábrelo, mantén el dedo sobre tu taller y copia los números.',
  cursor_expired: 'Esta lista tiene más de un día. Vuelve a empezar por la primera página.',
  hours_renewing: 'Estamos actualizando los horarios. Prueba este filtro de nuevo en un minuto.',
} as const;
