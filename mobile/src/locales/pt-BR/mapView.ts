export const mapView = {
  shop: 'Assistência técnica',
  cluster: '{{count, number}} lojas',
  thousands: '{{value}} mil',
  failed: 'O mapa não carregou',
  credits: '© Colaboradores do OpenStreetMap · GeoNames',
};
