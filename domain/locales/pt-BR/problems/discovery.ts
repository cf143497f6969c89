export const discovery = {
  latitude_range: 'A latitude vai de -90 a 90.',
  longitude_range: 'A longitude vai de -180 a 180.',
  half_position: 'Informe lat e lng juntos.',
  distance_range: 'A distância deve ser maior que 0 e de no máximo {{count}} km.',
  min_rating_range: 'A nota vai de 1 a 5.',
  place_needed: 'Escolha um local antes: esta ordem compara as lojas ao redor dele.',
  bounds_reversed: 'O sul não pode ficar acima do norte.',
  coordinates_format: 'Informe latitude e longitude, como -23.5614, -46.6559.',
  link_without_coordinates:
    'Esse link não tem coordenadas. Abra-o, toque e segure sobre sua loja e copie os números.',
  cursor_expired: 'Esta lista tem mais de um dia. Recomece da primeira página.',
  hours_renewing:
    'Os horários de funcionamento estão sendo atualizados. Tente este filtro de novo em um minuto.',
} as const;
